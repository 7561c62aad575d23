import { expect, type Page } from '@playwright/test';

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
