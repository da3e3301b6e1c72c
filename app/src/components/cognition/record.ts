import { t } from '../../locales/i18n';
import type { TaskRecord } from '../task/taskRecord';
import { CognitionDetails } from './CognitionDetails';

export const cognition: TaskRecord<'cognition'> = {
  icon: 'shapes-outline',
  minutes: 3,
  easyStart: true,
  offeredFor: ['thinkingSpeech'],
  loadScreen: async () => (await import('../../screens/tasks/CognitionScreen')).CognitionScreen,
  conditionFacts: ({ input }) => [[t('history.session.answeredBy'), t(`history.session.inputs.${input}`)]],
  Details: CognitionDetails,
};
