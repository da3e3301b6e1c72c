import { REVIEW_OUTCOMES } from '@ms-monitoring/core/api/reviews';
import { useTranslation } from 'react-i18next';
import { fieldErrorText } from '../../../utils/wording';
import { AppText } from '../../common/AppText';
import { DateField } from '../../common/DateField';
import { PickOne } from '../../common/Pills';
import { ProblemText } from '../../common/ProblemText';
import { TextField } from '../../common/TextField';
import type { ReviewInMaking } from './useReview';

export function OutcomeChoice({ review }: { review: ReviewInMaking }) {
  const { t } = useTranslation();
  return (
    <>
      <PickOne
        label={t('review.outcome')}
        options={REVIEW_OUTCOMES}
        labelOf={(outcome) => t(`review.outcomes.${outcome}`)}
        value={review.outcome}
        onChange={review.choose}
      />
      {review.lacksOutcome && <ProblemText>{t('review.chooseOutcome')}</ProblemText>}
    </>
  );
}

export function OptionalFields({ review, notesAllowed }: { review: ReviewInMaking; notesAllowed: boolean }) {
  const { t } = useTranslation();
  const { problem, ...note } = review.note;
  return (
    <>
      {notesAllowed ? (
        <TextField
          {...note}
          label={t('review.note')}
          hint={t('review.noteHint')}
          error={problem && fieldErrorText(problem)}
          readOnly={review.isSaving}
          multiline
          numberOfLines={3}
          autoComplete="off"
        />
      ) : (
        <AppText variant="caption" tone="muted">
          {t('review.noNotes')}
        </AppText>
      )}
      <DateField {...review.lookAgain} label={t('review.lookAgain')} />
    </>
  );
}
