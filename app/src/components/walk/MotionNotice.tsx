import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listenToMotion, type MotionAccess } from '../../services/device/motion';
import { Notice } from '../common/Notice';
import { SettingsLink } from '../common/SettingsLink';

const SILENT_AFTER_MS = 3000;

export function MotionAccessNotice({ access }: { access: MotionAccess | undefined }) {
  const { t } = useTranslation();
  if (access === 'noSensor')
    return <Notice tone="bad" title={t('walk.motion.noSensorTitle')} message={t('walk.motion.noSensor')} />;
  if (access === 'refusedThisVisit')
    return <Notice tone="bad" title={t('walk.motion.deniedTitle')} message={t('walk.motion.reopen')} />;
  if (access !== 'denied') return null;
  return (
    <Notice tone="bad" title={t('walk.motion.deniedTitle')} message={t('walk.motion.denied')}>
      <SettingsLink directions={t('walk.motion.directions')} />
    </Notice>
  );
}

/** Warns before Start if the sensor is allowed but sends nothing. */
export function SilentSensorNotice() {
  const { t } = useTranslation();
  const [silent, setSilent] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSilent(true), SILENT_AFTER_MS);
    const stop = listenToMotion(() => {
      clearTimeout(timer);
      setSilent(false);
      stop();
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, []);
  return silent && <Notice tone="bad" title={t('walk.motion.silentTitle')} message={t('walk.motion.silent')} />;
}
