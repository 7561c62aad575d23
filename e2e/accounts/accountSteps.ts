import type { Page } from '@playwright/test';
import { clickButton } from '../support/pageSteps.ts';
import { expect, FIXTURE_PASSWORD } from '../support/test.ts';

/** Screens below the top one stay in the document, so only visible fields count. */
export function fillField(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  return page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .fill(text);
}

export async function selectOption(
  page: Page,
  label: string,
  option: string,
): Promise<void> {
  await clickButton(page, label);
  await page.getByRole('radio', { name: option, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function signIn(
  page: Page,
  identifier: string,
  password = FIXTURE_PASSWORD,
): Promise<void> {
  await fillField(page, 'Mobile number or email', identifier);
  await fillField(page, 'Password', password);
  await clickButton(page, 'Sign in');
}

export async function openSetting(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, name);
}

export async function signOut(page: Page): Promise<void> {
  await openSetting(page, 'Sign out');
  await clickButton(page, 'Yes, sign out');
}

/** From the sign-in screen, creates an account and the profile of Kabir Rao of Green Valley School, Mysuru. */
export async function signUp(
  page: Page,
  classLevel: number,
  waitForCode: (recipient: string) => Promise<string>,
): Promise<void> {
  await clickButton(page, 'Create an account');
  await fillField(page, 'Mobile number or email', '98765 43210');
  await fillField(page, 'Password', 'mango-season');
  await clickButton(page, 'Send code');
  await fillField(page, '6-digit code', await waitForCode('+919876543210'));
  await clickButton(page, 'Verify');
  await page.getByRole('checkbox', { name: 'and I agree' }).click();
  await clickButton(page, 'Continue');
  await fillField(page, "Student's name", 'Kabir Rao');
  await selectOption(page, 'Class', `Class ${classLevel}`);
  await fillField(
    page,
    'Date of birth',
    `${new Date().getFullYear() - 5 - classLevel}-08-09`,
  );
  await fillField(page, "Parent's or guardian's name", 'Lakshmi Rao');
  await selectOption(page, 'State or union territory', 'Karnataka');
  await fillField(page, 'School name', 'Green Valley School');
  await fillField(page, 'City or village', 'Mysuru');
  await clickButton(page, 'Save profile');
}
