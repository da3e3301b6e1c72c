import { useMutation, useQueryClient } from '@tanstack/react-query';

export const FACILITY_KEY = 'facility';

/** Makes a change to the facility, and then shows its lists afresh. */
export function useFacilityChange<Input = void>(change: (input: Input) => Promise<unknown>) {
  const client = useQueryClient();
  return useMutation({ mutationFn: change, onSuccess: () => client.invalidateQueries({ queryKey: [FACILITY_KEY] }) });
}
