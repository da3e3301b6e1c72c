import { expect, type Page } from '@playwright/test';
import type { Person } from '../../server/test/support/people';
import { enter, text } from './browser';

export const rowsOf = (page: Page) => page.getByTestId('patient-row').filter({ visible: true });
export const sessionRowsOf = (page: Page) => page.getByTestId('session-row').filter({ visible: true });

/** Brings on the next poll. The page's clock must be installed. */
export const poll = (page: Page) => page.clock.fastForward(30_000);

/** Opens a task's full chart and sessions over the record. */
export const openChart = (desk: Page, taskType: string) =>
  desk.getByTestId(`lane-${taskType}`).getByRole('button').click();

/** Leaves a patient's record open, and with a task its sessions. */
export async function watchRecord(
  desk: Page,
  server: { url: string },
  clinician: Person,
  patient: Person,
  taskType?: string,
) {
  await desk.clock.install();
  await enter(desk, server, clinician, `/app/patients/${patient.id}`);
  await expect(text(desk, /^Updated /)).toBeVisible();
  if (taskType) await openChart(desk, taskType);
  return desk;
}
