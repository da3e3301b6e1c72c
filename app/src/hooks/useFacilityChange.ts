import { useMutation, useQueryClient } from '@tanstack/react-query';
import { isOutage } from '../services/api';

export const FACILITY_KEY = 'facility';

/** Makes a change to the facility, and then shows its lists afresh. A refusal often means that they were out of date. */
export function useFacilityChange<Input = void>(change: (input: Input) => Promise<unknown>) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: change,
    onSettled: (_, error) => isOutage(error) || client.invalidateQueries({ queryKey: [FACILITY_KEY] }),
  });
}
