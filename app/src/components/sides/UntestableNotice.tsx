import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { Notice } from '../common/Notice';
import { useUntestable, type BodyPart } from './useUntestable';

/** For a test's Ready page: which side it will leave out. */
export function UntestableNotice({ part }: { part: BodyPart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [[side, otherSide]] = useUntestable(part);
  if (!side) return null;
  return (
    <Notice message={t(`sides.${part}.leftOut.${otherSide ? 'both' : side}`)}>
      <ActionButton kind="quiet" label={t('sides.open')} onPress={() => navigation.navigate('Details')} />
    </Notice>
  );
}
