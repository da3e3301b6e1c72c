import { queryOptions } from '@tanstack/react-query';

/** On web each of these is a script of its own, which staff never download. A failed download can be tried again. */
const script = <Exports>(name: string, load: () => Promise<Exports>) =>
  queryOptions({ queryKey: ['script', name], queryFn: load, staleTime: Infinity, gcTime: Infinity });

export const patientScript = script('patient', () => import('./PatientNavigator'));
export const tasksScript = script('tasks', () => import('../screens/tasks/taskScreens'));
