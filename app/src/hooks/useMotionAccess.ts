import { useQuery, useQueryClient } from '@tanstack/react-query';
import { motionAccess, requestMotionAccess, type MotionAccess } from '../services/device/motion';

const queryKey = ['motionAccess'];

/** Read again on return to the app, such as from the system's settings. */
export function useMotionAccess(): { access: MotionAccess | undefined; request: () => Promise<MotionAccess> } {
  const client = useQueryClient();
  const { data } = useQuery({ queryKey, queryFn: motionAccess });
  async function request() {
    const access = await requestMotionAccess();
    client.setQueryData(queryKey, access);
    return access;
  }
  return { access: data, request };
}
