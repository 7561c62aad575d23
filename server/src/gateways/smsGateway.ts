const DEFAULT_TIMEOUT_MS = 10_000;

/** Indian operators deliver only registered templates, so a message carries no free text. */
export interface SmsMessage {
  to: string;
  templateId: string;
  variables: Record<string, string>;
}

export interface SmsGateway {
  sendSms(message: SmsMessage): Promise<void>;
}

/** Posts each SmsMessage as JSON to `url`. Any 2xx status means that the gateway accepted it. */
export function createHttpsSmsGateway(
  url: string,
  bearerToken: string | undefined,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): SmsGateway {
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (bearerToken) {
    headers.set('Authorization', `Bearer ${bearerToken}`);
  }
  return {
    async sendSms(message) {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body: JSON.stringify(message),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(
          `the SMS gateway answered with status ${response.status}`,
        );
      }
    },
  };
}
