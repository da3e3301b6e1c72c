import { NEWEST_URGENT_COUNT } from '@ms-monitoring/core/api/clinic';
import { act, renderHook } from '@testing-library/react-native';
import { nextToReview } from '../components/clinic/review/nextPatient';
import { NO_DRAFT, reviewDrafts } from '../data/reviewDrafts';
import { useNewlyUrgent } from '../hooks/useNewlyUrgent';

test('"Review and next" goes to the next patient who awaits a review, then to those passed over', () => {
  const rows = [{ id: 'a', needsAttention: true }, { id: 'b' }, { id: 'c', followUpDue: true }, { id: 'd' }];
  const after = (id, only?) => nextToReview(rows, id, only)?.id;
  expect([after('a'), after('c'), after('not listed')]).toEqual(['c', 'a', 'a']);
  expect([after('a', 'overdue'), after('d', 'silent')]).toEqual(['b', undefined]);
  expect(nextToReview(rows.slice(0, 2), 'a')).toBeUndefined();
});

test('only a patient who becomes urgent while the dashboard is open is announced, until it is noted', () => {
  const urgent = (id, day) => ({ id, at: `2026-03-${day}T10:00:00.000Z` });
  const atFirst = Array.from({ length: NEWEST_URGENT_COUNT }, (_, index) => urgent(`known ${index}`, 25 - index));
  const { result, rerender } = renderHook(useNewlyUrgent, { initialProps: undefined });
  const announcedAt = (newest) => {
    rerender(newest);
    return result.current.patients.map(({ id }) => id);
  };
  expect(announcedAt(atFirst)).toEqual([]);
  expect(announcedAt([...atFirst.slice(1), urgent('older', 10)])).toEqual([]);
  const news = [urgent('new', 28), urgent('known 0', 27), ...atFirst.slice(1, -1)];
  expect(announcedAt(news)).toEqual(['new', 'known 0']);
  act(() => result.current.takeNote('new'));
  expect(announcedAt(news)).toEqual(['known 0']);
});

test('a typed note is shown only to its author, for its patient', () => {
  reviewDrafts.set('author', 'patient', { note: 'Rang' });
  expect([reviewDrafts.get('colleague', 'patient'), reviewDrafts.get('author', 'another')]).toEqual([
    NO_DRAFT,
    NO_DRAFT,
  ]);
  expect(reviewDrafts.get('author', 'patient').note).toBe('Rang');
  reviewDrafts.set('colleague', 'another', { note: 'Mine' });
  expect(reviewDrafts.get('colleague', 'patient')).toEqual(NO_DRAFT);
});
