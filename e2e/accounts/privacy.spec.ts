import { json } from 'node:stream/consumers';
import { clickButton, getButton } from '../support/pageSteps.ts';
import { expect, FIXTURE_PASSWORD, test } from '../support/test.ts';
import { fillField, openSetting } from './accountSteps.ts';

async function confirmDeletion(page) {
  await fillField(page, 'Password', FIXTURE_PASSWORD);
  await clickButton(page, 'Request deletion');
  await clickButton(page, 'Yes, delete');
}

test('acceptance 12: signs the student out and leaves a pending deletion request', async ({
  page,
  server,
  signInStudent,
}) => {
  await signInStudent(await server.fixtures.createStudent());
  await page.goto('/');

  await openSetting(page, 'Request data deletion');
  await confirmDeletion(page);

  await expect(getButton(page, 'Sign in')).toBeVisible();
  const administrator = await server.signInStaff();
  const { body } = await administrator.get('/admin/deletion-requests');
  expect(body.items).toMatchObject([
    { status: 'pending', students: [{ name: 'Ananya Rao' }] },
  ]);
});

test('starts a deletion on the public page and shows its completion on another device', async ({
  page,
  server,
  openDevice,
}) => {
  const { identifier } = await server.fixtures.createStudent();
  await page.goto('/delete-data');
  await fillField(page, 'Mobile number or email', identifier);
  await confirmDeletion(page);
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  const receiptCode = await page
    .getByText(/^(\w{4}-){3}\w{4}$/)
    .filter({ visible: true })
    .innerText();
  const administrator = await server.signInStaff();
  const { body } = await administrator.get('/admin/deletion-requests');
  await administrator.post(
    `/admin/deletion-requests/${body.items[0].id}/complete`,
  );

  const otherPage = await openDevice();
  await otherPage.goto('/deletion-status');
  await fillField(otherPage, 'Receipt code', receiptCode);
  await clickButton(otherPage, 'Check status');

  await expect(otherPage.getByText('Completed', { exact: true })).toBeVisible();
});

test("downloads the account's data as a file", async ({
  page,
  server,
  signInStudent,
}) => {
  await signInStudent(
    await server.fixtures.createStudent({ name: 'अनन्या राव' }),
  );
  await page.goto('/');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    openSetting(page, /Download my data/),
  ]);

  expect(download.suggestedFilename()).toBe('padak-data.json');
  expect(await json(await download.createReadStream())).toMatchObject({
    students: [{ name: 'अनन्या राव' }],
  });
});
