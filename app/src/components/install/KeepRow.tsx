import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { useOnline } from '../../hooks/useOnline';
import { useStorageLasts } from '../../services/webApp/storage';
import { MenuRow } from '../common/MenuRow';

const USUAL_UPLOAD_MS = 4000;

function useIsLate(isSending: boolean): boolean {
  const [isLate, setLate] = useState(false);
  useEffect(() => {
    if (!isSending) return setLate(false);
    const timer = setTimeout(() => setLate(true), USUAL_UPLOAD_MS);
    return () => clearTimeout(timer);
  }, [isSending]);
  return isLate;
}

function OnlyHere() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { onlyHereCount: count, unsentCount } = usePatient();
  const isLate = useIsLate(unsentCount > 0);
  const allOnTheirWay = useOnline() && !isLate && count === unsentCount;
  if (count === 0 || allOnTheirWay) return null;
  return (
    <MenuRow
      icon="warning-outline"
      label={t('keep.title')}
      hint={t('keep.onlyHere', { count })}
      onPress={() => navigation.navigate('Keep')}
    />
  );
}

/** Shows while something is held only in storage that the browser may clear. */
export const KeepRow = () => (useStorageLasts() ? null : <OnlyHere />);
