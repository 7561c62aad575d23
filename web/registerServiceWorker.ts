/** Service workers exist only on HTTPS and localhost; elsewhere the app runs without offline reloads. */
export function registerServiceWorker(): void {
  if ('serviceWorker' in navigator) {
    navigator.serviceWorker.register('/serviceWorker.js');
  }
}
