import type { Dependencies } from '../src/dependencies.ts';
import type {
  PushMessage,
  PushOutcome,
} from '../src/gateways/push/pushMessage.ts';

export interface SentMessage {
  channel: 'mail' | 'sms' | 'push';
  to: string;
  /** For a push, the PushMessage as JSON. */
  text: string;
  /** The one-time code that the message holds, if any. */
  code: string | undefined;
}

/** Gateways that deliver nothing and report each message to `onMessage`. */
export function createFakeGateways(
  onMessage: (message: SentMessage) => void,
): Pick<
  Dependencies,
  'mailGateway' | 'smsGateway' | 'webPushGateway' | 'apnsGateway'
> {
  async function reportMessage(
    channel: SentMessage['channel'],
    to: string,
    text: string,
  ): Promise<void> {
    onMessage({ channel, to, text, code: text.match(/\b\d{6}\b/)?.[0] });
  }

  async function reportPush(
    to: string,
    message: PushMessage,
  ): Promise<PushOutcome> {
    onMessage({
      channel: 'push',
      to,
      text: JSON.stringify(message),
      code: undefined,
    });
    return 'accepted';
  }

  return {
    mailGateway: {
      sendMail: ({ to, text }) => reportMessage('mail', to, text),
    },
    smsGateway: {
      sendSms: ({ to, variables }) =>
        reportMessage('sms', to, JSON.stringify(variables)),
    },
    // The app's fake PushGateway registers an APNs token on every platform.
    apnsGateway: { sendPush: reportPush, close: async () => {} },
    webPushGateway: null,
  };
}
