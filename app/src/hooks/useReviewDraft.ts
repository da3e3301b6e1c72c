import { useEffect, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { reviewDrafts, type ReviewDraft } from '../data/reviewDrafts';

export function useReviewDraft(authorId: string, patientId: string) {
  const draft = useSyncExternalStore(reviewDrafts.subscribe, () => reviewDrafts.get(authorId, patientId));
  return [draft, (next: ReviewDraft) => reviewDrafts.set(authorId, patientId, next)] as const;
}

/** Has the browser ask before it closes or reloads a tab that holds an unsaved note. */
export function useUnsavedNotesGuard(authorId: string): void {
  const unsaved = useSyncExternalStore(reviewDrafts.subscribe, () => reviewDrafts.hasNotes(authorId));
  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const ask = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [unsaved]);
}
