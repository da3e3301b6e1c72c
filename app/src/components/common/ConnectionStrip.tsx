import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { useUpdateNeeded } from '../../contexts/ServerContext';
import { useOnline } from '../../hooks/useOnline';
import { useNewVersionReady } from '../../services/webApp/upgrades';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { NewVersionButton } from './NewVersionButton';

/** An installed web app has no reload button of its own. This one is offered only where a reload loses nothing. */
export function ConnectionStrip({ mayReload }: { mayReload: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const updateNeeded = useUpdateNeeded();
  const newVersionReady = useNewVersionReady() && mayReload;
  if (online && !updateNeeded && !newVersionReady) return null;
  const onWeb = Platform.OS === 'web';
  const howToUpdate = updateNeeded ? t(onWeb ? 'sync.reloadNeeded' : 'sync.updateNeeded') : t('upgrade.ready');
  return (
    <Row role="status" gap="small" centred wrap style={styles.strip}>
      <Icon name={online ? 'refresh' : 'cloud-offline-outline'} size={18} />
      <AppText variant="badge" style={styles.text}>
        {online ? howToUpdate : t('common.offline')}
      </AppText>
      {online && onWeb && mayReload && <NewVersionButton kind="quiet" />}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { backgroundColor: colors.raised, padding: SPACE.tight },
  text: { flexShrink: 1 },
}));
