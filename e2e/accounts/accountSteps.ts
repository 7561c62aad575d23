import type { Locator, Page } from '@playwright/test';
import { expect, FIXTURE_PASSWORD } from '../support/test.ts';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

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
  await getButton(page, label).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function signIn(
  page: Page,
  identifier: string,
  password = FIXTURE_PASSWORD,
): Promise<void> {
  await fillField(page, 'Mobile number or e-mail', identifier);
  await fillField(page, 'Password', password);
  await getButton(page, 'Sign in').click();
}

export async function openSetting(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, name).click();
}

export async function signOut(page: Page): Promise<void> {
  await openSetting(page, 'Sign out');
  await getButton(page, 'Yes, sign out').click();
}
