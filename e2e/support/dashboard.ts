import { expect, type Page } from '@playwright/test';
import type { Person } from '../../server/test/support/people';
import { enter, text } from './browser';

export const rowsOf = (page: Page) => page.getByTestId('patient-row').filter({ visible: true });
export const sessionRowsOf = (page: Page) => page.getByTestId('session-row').filter({ visible: true });

/** Brings on the next poll. The page's clock must be installed. */
export const poll = (page: Page) => page.clock.fastForward(30_000);

/** Leaves a patient's record open beside the list. */
export async function watchRecord(desk: Page, server: { url: string }, clinician: Person, patient: Person) {
  await desk.clock.install();
  await enter(desk, server, clinician, `/app/patients/${patient.id}`);
  await expect(text(desk, /^Updated /)).toHaveCount(2);
  return desk;
}
