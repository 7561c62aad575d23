import { expect, type Locator, type Page } from '@playwright/test';
import {
  enrolCandidate,
  type ExamCandidate,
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

/** The figure of the stat card with this label. */
export function getStatValue(page: Page, label: string): Locator {
  return page
    .getByRole('group', { name: label, exact: true })
    .getByRole('paragraph')
    .nth(1);
}

/** Fills the open dialog's fields by label, submits it and waits until it closes. */
export async function submitDialog(
  page: Page,
  buttonName: string,
  valuesByLabel: Record<string, string> = {},
): Promise<void> {
  const dialog = page.getByRole('dialog');
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await dialog.getByLabel(label, { exact: true }).fill(value);
  }
  await clickButton(dialog, buttonName);
  await expect(dialog).toBeHidden();
}

/** A new student starts the exam and submits `chosenIndexes`, in question order. */
export async function sitExam(
  server: TestServer,
  scheduledExam: Parameters<typeof enrolCandidate>[1],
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
