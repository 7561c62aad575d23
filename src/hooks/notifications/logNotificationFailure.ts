/** The app works without notifications, so their failures are not shown to the user. */
export function logNotificationFailure(error: unknown): void {
  console.warn('A notification operation failed', error);
}
