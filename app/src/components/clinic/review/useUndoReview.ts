import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDesk, type SavedReview } from '../../../contexts/DeskContext';
import { reviewDrafts } from '../../../data/reviewDrafts';
import { api } from '../../../services/api';
import { errorText } from '../../../utils/wording';
import { notify } from '../../common/notify';

/** The server drops an undone review's note, so it goes back into the form first. */
export function useUndoReview(onUndone?: (patientId: string) => void) {
  const { t } = useTranslation();
  const { clinicianId, refresh, setJustReviewed } = useDesk();
  return useMutation({
    async mutationFn({ patient: { id }, review }: SavedReview) {
      const draft = reviewDrafts.get(clinicianId, id);
      if (!draft.note.includes(review.note)) {
        reviewDrafts.set(clinicianId, id, { ...draft, note: `${review.note}\n${draft.note}`.trim() });
      }
      await api('undoReview', { params: { id, reviewId: review.id } });
      await refresh();
      setJustReviewed(undefined);
      notify(t('review.undone'));
      onUndone?.(id);
    },
    onError: (error) => notify(errorText(error), 'error'),
  });
}
