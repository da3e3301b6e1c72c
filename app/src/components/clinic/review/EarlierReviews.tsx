import type { PatientDetail } from '@ms-monitoring/core/api/clinic';
import type { Review } from '@ms-monitoring/core/api/reviews';
import { useTranslation } from 'react-i18next';
import { useDesk } from '../../../contexts/DeskContext';
import { formatDay, formatInstant } from '../../../utils/format';
import { ActionButton } from '../../common/ActionButton';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Column, Row } from '../../common/Layout';
import { ShortList } from '../../common/ShortList';
import { useUndoReview } from './useUndoReview';

function ReviewText({ review, timeZone }: { review: Review; timeZone: string }) {
  const { t } = useTranslation();
  const { at, authorName, outcome, note, lookAgainOn, undoneAt } = review;
  const date = formatInstant(at, 'dateTime', timeZone);
  const title = t(outcome ? `review.outcomes.${outcome}` : 'review.noOutcome');
  return (
    <Column gap="hair">
      <AppText variant="strong" tone={undoneAt ? 'muted' : 'text'}>
        {undoneAt ? t('review.undoneOn', { outcome: title, date: formatInstant(undoneAt, 'medium', timeZone) }) : title}
      </AppText>
      <AppText variant="caption" tone="muted">
        {authorName ? t('review.signed', { name: authorName, date }) : date}
      </AppText>
      {note !== '' && <AppText>{note}</AppText>}
      {lookAgainOn && !undoneAt && (
        <AppText variant="caption">{t('review.lookAgainOn', { date: formatDay(lookAgainOn) })}</AppText>
      )}
    </Column>
  );
}

export function EarlierReviews({ patient }: { patient: PatientDetail }) {
  const { t } = useTranslation();
  const { clinicianId, facility } = useDesk();
  const undo = useUndoReview();
  const ownLatest = patient.reviews.find(({ authorId, undoneAt }) => authorId === clinicianId && !undoneAt);
  return (
    <Card title={t('review.earlier')} testID="reviews">
      {patient.reviews.length === 0 && <AppText tone="muted">{t('review.none')}</AppText>}
      <ShortList items={patient.reviews} atFirst={3}>
        {(review) => (
          <Column key={review.id} gap="tight">
            <ReviewText review={review} timeZone={facility.timezone} />
            {review === ownLatest && (
              <Row>
                <ActionButton
                  kind="quiet"
                  icon="arrow-undo-outline"
                  label={t('review.undoThis')}
                  busy={undo.isPending}
                  onPress={() => undo.mutate({ patient, review })}
                />
              </Row>
            )}
          </Column>
        )}
      </ShortList>
    </Card>
  );
}
