import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, type View } from 'react-native';
import { SPACE } from '../../../constants/metrics';
import { useAtDesk } from '../../../hooks/useAtDesk';
import type { PatientRecord } from '../../../hooks/usePatientRecord';
import { ActionButton } from '../../common/ActionButton';
import { AppText } from '../../common/AppText';
import { Card, Overline } from '../../common/Card';
import { FailureText } from '../../common/FailureText';
import { Row } from '../../common/Layout';
import { Notice } from '../../common/Notice';
import { ToolButton } from '../ToolButton';
import { OptionalFields, OutcomeChoice } from './ReviewFields';
import type { ReviewInMaking } from './useReview';

interface ReviewCardProps {
  record: PatientRecord;
  review: ReviewInMaking;
  mainButton: Ref<View>;
  onReviewAndNext: () => void;
}

export function ReviewCard({ record: { detail, isWhole }, review, mainButton, onReviewAndNext }: ReviewCardProps) {
  const { t } = useTranslation();
  const hasKeys = useAtDesk() && Platform.OS === 'web';
  const [isUnfolded, setUnfolded] = useState(false);
  if (!isUnfolded && (review.note.value || review.lookAgain.value)) setUnfolded(true);
  if (!isWhole) return <Notice message={t('review.notWhole')} />;

  return (
    <Card testID="review" style={styles.card}>
      <Row style={styles.title}>
        <Overline>{t('review.title')}</Overline>
        {hasKeys && (
          <AppText variant="caption" tone="muted">
            {t('review.keys')}
          </AppText>
        )}
      </Row>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <OutcomeChoice review={review} />
        {isUnfolded ? (
          <OptionalFields review={review} notesAllowed={detail.notesAllowed} />
        ) : (
          <Row>
            <ToolButton icon="add" label={t('review.more')} onPress={() => setUnfolded(true)} />
          </Row>
        )}
      </ScrollView>
      <FailureText error={review.failure} />
      <Row gap="small" wrap>
        <ActionButton
          ref={mainButton}
          label={t('review.saveAndNext')}
          busy={review.isSaving}
          onPress={onReviewAndNext}
          style={styles.button}
        />
        <ActionButton
          kind="secondary"
          label={t('review.save')}
          onPress={() => review.save(() => setUnfolded(false))}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: SPACE.small },
  title: { justifyContent: 'space-between' },
  fields: { gap: SPACE.small },
  button: { flexGrow: 1 },
});
