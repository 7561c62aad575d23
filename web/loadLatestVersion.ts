/** A plain reload would be answered from the service worker's cache of the old version. */
export async function loadLatestVersion(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.unregister();
  window.location.reload();
}
