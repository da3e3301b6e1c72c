import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';
import { useStopQuestion } from './stopQuestion';

/** Asks first, so that a stray touch cannot end a test. */
export function StopButton() {
  const { t } = useTranslation();
  return <IconButton icon="close" label={t('task.stop')} onPress={useStopQuestion().ask} />;
}
