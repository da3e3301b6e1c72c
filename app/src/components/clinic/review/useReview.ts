import type { PatientDetail } from '@ms-monitoring/core/api/clinic';
import {
  MAX_LOOK_AGAIN_DAYS,
  reviewNoteField,
  type NewReview,
  type ReviewOutcome,
} from '@ms-monitoring/core/api/reviews';
import { addDays, dayIn } from '@ms-monitoring/core/calendar';
import { optionalDayField } from '@ms-monitoring/core/typedDay';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useDesk } from '../../../contexts/DeskContext';
import { NO_DRAFT } from '../../../data/reviewDrafts';
import { useNow } from '../../../hooks/useNow';
import { useReviewDraft } from '../../../hooks/useReviewDraft';
import { api } from '../../../services/api';
import { asTyped } from '../../common/DateField';

type OnScreen = Pick<NewReview, 'cursor' | 'reportsCursor'>;

/** One review in the making. It covers what was on screen when its outcome was chosen, and nothing that came later. */
export function useReview(patient: PatientDetail, onScreen: OnScreen) {
  const { clinicianId, facility, refresh, setJustReviewed } = useDesk();
  const [draft, setDraft] = useReviewDraft(clinicianId, patient.id);
  // Never preset, so that a second click on "Review and next" cannot clear the next patient unseen.
  const [choice, setChoice] = useState<OnScreen & { outcome: ReviewOutcome }>();
  const [wasRefused, setRefused] = useState(false);
  const lastSent = useRef({ content: '', id: '' });

  const today = dayIn(facility.timezone, useNow());
  const bounds = { today, earliest: addDays(today, 1), latest: addDays(today, MAX_LOOK_AGAIN_DAYS) };
  const planned = patient.lookAgainOn && !patient.followUpDue ? asTyped(patient.lookAgainOn) : '';
  const note = reviewNoteField.safeParse(patient.notesAllowed ? draft.note : '');
  const lookAgainOn = optionalDayField(bounds).optional().safeParse(draft.lookAgain);

  const saving = useMutation({
    async mutationFn(review: NewReview) {
      const content = JSON.stringify(review);
      if (content !== lastSent.current.content) lastSent.current = { content, id: randomUUID() };
      const { id } = lastSent.current;
      const { reviews } = await api('markReviewed', { params: { id: patient.id }, body: { ...review, id } });
      lastSent.current.content = '';
      const saved = reviews.find((one) => one.id === id);
      await refresh();
      setDraft(NO_DRAFT);
      setChoice(undefined);
      setJustReviewed(saved && { patient, review: saved });
    },
  });

  return {
    outcome: choice?.outcome ?? null,
    choose: (outcome: ReviewOutcome) => setChoice({ ...onScreen, outcome }),
    lacksOutcome: wasRefused && !choice,
    note: {
      value: draft.note,
      onChangeText: (typed: string) => setDraft({ ...draft, note: typed }),
      problem: note.error?.issues[0]?.message,
    },
    lookAgain: {
      bounds,
      value: draft.lookAgain ?? planned,
      onChangeText: (typed: string) => setDraft({ ...draft, lookAgain: typed }),
      invalid: wasRefused && !lookAgainOn.success,
    },
    isSaving: saving.isPending,
    failure: saving.error,
    save(onSuccess: () => void) {
      if (saving.isPending) return;
      const isValid = choice !== undefined && note.success && lookAgainOn.success;
      setRefused(!isValid);
      if (isValid) saving.mutate({ ...choice, note: note.data, lookAgainOn: lookAgainOn.data }, { onSuccess });
    },
  };
}

export type ReviewInMaking = ReturnType<typeof useReview>;
