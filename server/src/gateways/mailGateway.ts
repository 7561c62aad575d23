import { createTransport } from 'nodemailer';

const TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailGateway {
  sendMail(message: MailMessage): Promise<void>;
}

/** Requires TLS, unless `smtpUrl` ends in `?requireTLS=false` for a relay on a private network. */
export function createSmtpGateway(
  smtpUrl: string,
  fromAddress: string,
): MailGateway {
  const transport = createTransport(
    {
      url: smtpUrl,
      requireTLS: new URL(smtpUrl).searchParams.get('requireTLS') !== 'false',
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from: { name: 'Padak', address: fromAddress } },
  );
  return {
    async sendMail(message) {
      await transport.sendMail(message);
    },
  };
}
