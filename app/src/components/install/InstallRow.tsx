import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useInstallation } from '../../services/webApp/installation';
import { MenuRow } from '../common/MenuRow';

export function InstallRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useInstallation().phone) return null;
  return <MenuRow icon="add-circle-outline" label={t('install.title')} onPress={() => navigation.navigate('Keep')} />;
}
