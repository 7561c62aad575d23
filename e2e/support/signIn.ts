import { expect, type Page } from '@playwright/test';
import type { StaffRole } from '../../server/src/db/schema/index.ts';
import type { TestServer } from '../../server/test/support/testServer.ts';

/** Runs in the page, and stores what `accountStore.startSession` stores. */
async function storeSession(accountRecord: string): Promise<void> {
  localStorage.setItem('padak_signed_in', '1');
  await new Promise((resolve, reject) => {
    const request = indexedDB.open('padak-records');
    request.onupgradeneeded = () => request.result.createObjectStore('entries');
    request.onerror = () => reject(request.error);
    request.onsuccess = () => {
      const transaction = request.result.transaction('entries', 'readwrite');
      transaction.objectStore('entries').put(accountRecord, 'account');
      transaction.oncomplete = resolve;
      transaction.onerror = () => reject(transaction.error);
    };
  });
}

/** Signs in through the API without loading the app. The page's next navigation starts signed in. */
export async function signInAccount(
  page: Page,
  credentials: { identifier: string; password: string },
  activeStudentId?: string,
): Promise<void> {
  const response = await page.request.post('/api/v1/auth/login', {
    data: { ...credentials, useCookie: true, rememberMe: true },
  });
  await expect(response).toBeOK();
  const { account } = await response.json();
  // Any document of the origin gives access to its storage.
  await page.goto('/favicon.svg');
  await page.evaluate(
    storeSession,
    JSON.stringify({ account, activeStudentId }),
  );
}

/** Signs `page` in to the console as a new staff member. */
export async function signInStaffMember(
  page: Page,
  server: TestServer,
  role?: StaffRole,
): Promise<void> {
  const { headers } = await server.signInStaff(role);
  const [name = '', value = ''] = headers.Cookie?.split('=') ?? [];
  await page
    .context()
    .addCookies([{ name, value, domain: '127.0.0.1', path: '/api/v1/admin' }]);
}
