import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { PatientList } from '../../components/clinic/PatientList';
import { PatientRecordPage } from '../../components/clinic/PatientRecordPage';
import { EmptyState } from '../../components/common/States';
import { DESK_WIDTH } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { useAuth } from '../../contexts/AuthContext';
import { useTextScale } from '../../hooks/useTextScale';
import type { TabProps } from '../../navigation/routes';

const LIST_WIDTH = 380;

/** List beside record on a desk, and one above the other on a phone. */
export function PatientsScreen({ route, navigation }: TabProps<'Patients'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const facility = useAuth().account?.facility;
  const textScale = useTextScale();
  const atDesk = useWindowDimensions().width >= DESK_WIDTH * textScale;
  const id = route.params?.id;

  const open = useCallback(
    (chosen: string) =>
      atDesk
        ? navigation.setParams({ id: chosen })
        : navigation.push('Tabs', { screen: 'Patients', params: { id: chosen } }),
    [atDesk, navigation],
  );
  const back = () => (navigation.canGoBack() ? navigation.goBack() : navigation.setParams({ id: undefined }));

  if (!facility) return null;
  return (
    <View style={styles.panes}>
      {(atDesk || !id) && (
        <View style={atDesk ? [styles.side, { width: LIST_WIDTH * textScale }] : styles.main}>
          <PatientList timeZone={facility.timezone} selectedId={id} onOpen={open} />
        </View>
      )}
      {id && (
        <View style={styles.main}>
          <PatientRecordPage key={id} id={id} facility={facility} onBack={atDesk ? undefined : back} />
        </View>
      )}
      {atDesk && !id && (
        <EmptyState icon="person-outline" title={t('clinic.chooseTitle')} message={t('clinic.choose')} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  side: { borderRightWidth: 1, borderColor: colors.hairline },
  main: { flex: 1 },
}));
