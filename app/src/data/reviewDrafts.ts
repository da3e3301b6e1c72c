import { Observable } from './observable';

/** What has been typed for a review. `lookAgain` is absent until the date has been touched. */
export interface ReviewDraft {
  note: string;
  lookAgain?: string;
}

export const NO_DRAFT: ReviewDraft = { note: '' };

/**
 * In memory only, since staff devices store nothing about patients. It stands outside React, so a note outlasts
 * a look at another patient and its author's signing in again.
 */
class ReviewDrafts extends Observable {
  private authorId?: string;
  private byPatient = new Map<string, ReviewDraft>();

  get(authorId: string, patientId: string): ReviewDraft {
    return (authorId === this.authorId && this.byPatient.get(patientId)) || NO_DRAFT;
  }

  set(authorId: string, patientId: string, draft: ReviewDraft): void {
    if (authorId !== this.authorId) this.byPatient.clear();
    this.authorId = authorId;
    this.byPatient.set(patientId, draft);
    this.notify();
  }

  clear(): void {
    this.byPatient.clear();
    this.notify();
  }

  /** Anyone's, if no author is given. */
  hasNotes(authorId = this.authorId): boolean {
    return authorId === this.authorId && [...this.byPatient.values()].some(({ note }) => note.trim() !== '');
  }
}

export const reviewDrafts = new ReviewDrafts();
