import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { useDesk } from '../../contexts/DeskContext';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { useCellStyle } from '../common/Stat';
import { Tappable } from '../common/Tappable';
import { useUndoReview } from './review/useUndoReview';

/** Who has just become urgent, or else the review that was just saved. */
export function DeskNews() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const move = useRoute().name === 'Patient' ? StackActions.replace : StackActions.push;
  const { newlyUrgent, justReviewed } = useDesk();
  const open = (id: string) => navigation.dispatch(move('Patient', { id }));
  const undo = useUndoReview(open);
  const [newest, ...others] = newlyUrgent.patients;

  return (
    <View aria-live="polite" style={[useCellStyle(newest || justReviewed ? 200 : 0), styles.place]}>
      {newest && (
        <Row gap="hair" style={[styles.news, styles.urgent]}>
          <Tappable onPress={() => open(newest.id)} style={styles.open}>
            <Icon name="notifications" tone="bad" size={20} />
            <AppText variant="badge" numberOfLines={2}>
              {t(others.length > 0 ? 'desk.newlyUrgentMany' : 'desk.newlyUrgent', { ...newest, count: others.length })}
            </AppText>
          </Tappable>
          <IconButton icon="close" tone="muted" label={t('desk.dismiss')} onPress={() => newlyUrgent.takeNote()} />
        </Row>
      )}
      {!newest && justReviewed && (
        <Row gap="small" style={styles.news}>
          <Icon name="checkmark-circle" tone="good" size={20} />
          <AppText variant="badge" numberOfLines={2}>
            {t('review.saved', { initials: justReviewed.patient.initials, reference: justReviewed.patient.reference })}
          </AppText>
          <ActionButton
            kind="quiet"
            label={t('review.undo')}
            busy={undo.isPending}
            onPress={() => undo.mutate(justReviewed)}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { minHeight: TOUCH_TARGET, alignItems: 'flex-end' },
  news: { paddingLeft: SPACE.gap, borderRadius: RADIUS.button, backgroundColor: colors.raised },
  urgent: { boxShadow: `inset 0 0 0 1.5px ${colors.bad}` },
  open: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small, flexShrink: 1 },
}));
