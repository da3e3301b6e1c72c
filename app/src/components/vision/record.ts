import { t } from '../../locales/i18n';
import { formatNumber } from '../../utils/format';
import { untestableFacts } from '../sides/untestableFacts';
import type { TaskRecord } from '../task/taskRecord';

export const vision: TaskRecord<'vision'> = {
  icon: 'eye-outline',
  minutes: 10,
  offeredFor: ['sight'],
  loadScreen: async () => (await import('../../screens/tasks/VisionScreen')).VisionScreen,
  conditionFacts: ({ answeredBy, linesShown, untestable }) => [
    [t('history.session.answeredBy'), t(`history.session.inputs.${answeredBy}`)],
    [t('history.session.linesShown'), formatNumber(linesShown)],
    ...untestableFacts('eye', untestable),
  ],
};
