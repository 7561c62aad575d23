import { expect, type Locator, type Page } from '@playwright/test';
import {
  enrolCandidate,
  type ExamCandidate,
  type ScheduledExam,
} from '../../server/test/support/candidate.ts';
import type { TestServer } from '../../server/test/support/testServer.ts';
import { clickButton } from '../support/pageSteps.ts';

export function getSideBar(page: Page): Locator {
  return page.getByRole('navigation', { name: 'Console' });
}

export function getPageTitle(page: Page): Locator {
  return page.getByRole('heading', { level: 1 });
}

export async function openSection(page: Page, name: string): Promise<void> {
  await getSideBar(page).getByRole('link', { name }).click();
  await expect(getPageTitle(page)).toHaveText(name);
}

/** The value of the stat card with this label. */
export function getStatValue(page: Page, label: string): Locator {
  return page
    .getByRole('group', { name: label, exact: true })
    .getByRole('paragraph')
    .nth(1);
}

export async function fillDialog(
  page: Page,
  valuesByLabel: Record<string, string>,
): Promise<void> {
  const dialog = page.getByRole('dialog');
  for (const [label, value] of Object.entries(valuesByLabel)) {
    // A dialog takes the focus in a timer. If that fires during `fill`, the text goes to another field.
    await dialog.locator(':focus').waitFor();
    await dialog.getByLabel(label, { exact: true }).fill(value);
  }
}

/** Fills the open dialog's fields by label, submits it and waits until it closes. */
export async function submitDialog(
  page: Page,
  buttonName: string,
  valuesByLabel: Record<string, string> = {},
): Promise<void> {
  const dialog = page.getByRole('dialog');
  await fillDialog(page, valuesByLabel);
  await clickButton(dialog, buttonName);
  await expect(dialog).toBeHidden();
}

export async function chooseMenuItem(
  page: Page,
  buttonName: string,
  itemName: string,
): Promise<void> {
  await clickButton(page, buttonName);
  await page.getByRole('menuitem', { name: itemName }).click();
}

/** A new student starts the exam and submits `chosenIndexes`, in question order. */
export async function sitExam(
  server: TestServer,
  scheduledExam: ScheduledExam,
  name: string,
  chosenIndexes: number[],
): Promise<ExamCandidate> {
  const candidate = await enrolCandidate(server, scheduledExam, { name });
  await candidate.startAttempt().expect(200);
  const responses = chosenIndexes.map((chosenIndex, questionIndex) =>
    candidate.createResponse(questionIndex, chosenIndex),
  );
  await candidate.submitAttempt({ responses }).expect(200);
  return candidate;
}
