import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { useUpdateNeeded } from '../../contexts/ServerContext';
import { useOnline } from '../../hooks/useOnline';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export function ConnectionStrip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const updateNeeded = useUpdateNeeded();
  if (online && !updateNeeded) return null;
  const howToUpdate = t(Platform.OS === 'web' ? 'sync.reloadNeeded' : 'sync.updateNeeded');
  return (
    <Row role="status" gap="small" centred style={styles.strip}>
      <Icon name={online ? 'refresh' : 'cloud-offline-outline'} size={18} />
      <AppText variant="badge" style={styles.text}>
        {online ? howToUpdate : t('common.offline')}
      </AppText>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { backgroundColor: colors.raised, padding: SPACE.tight },
  text: { flexShrink: 1 },
}));
