import type { Dependencies } from '../src/dependencies.ts';

export interface SentMessage {
  channel: 'mail' | 'sms';
  to: string;
  text: string;
  /** The one-time code that the message holds, if any. */
  code: string | undefined;
}

/** Gateways that deliver nothing and report each message to `onMessage`. */
export function createFakeGateways(
  onMessage: (message: SentMessage) => void,
): Pick<Dependencies, 'mailGateway' | 'smsGateway'> {
  async function reportMessage(
    channel: SentMessage['channel'],
    to: string,
    text: string,
  ): Promise<void> {
    onMessage({ channel, to, text, code: text.match(/\b\d{6}\b/)?.[0] });
  }

  return {
    mailGateway: {
      sendMail: ({ to, text }) => reportMessage('mail', to, text),
    },
    smsGateway: {
      sendSms: ({ to, variables }) =>
        reportMessage('sms', to, JSON.stringify(variables)),
    },
  };
}
