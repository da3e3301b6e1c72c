import { useTranslation } from 'react-i18next';
import { SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { useOnline } from '../../hooks/useOnline';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export function ConnectionStrip() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Row role="status" gap="small" centred style={styles.strip}>
      <Icon name="cloud-offline-outline" size={18} />
      <AppText variant="badge">{t('common.offline')}</AppText>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({ strip: { backgroundColor: colors.raised, padding: SPACE.tight } }));
