import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import type { MailMessage } from '../../src/gateways/mailGateway.ts';

export interface MockSmtpServer {
  url: string;
  messages: (MailMessage & { from: string })[];
  close(): Promise<void>;
}

/** A plaintext SMTP server on a loopback port. */
export async function startMockSmtpServer(
  options: SMTPServerOptions = {},
): Promise<MockSmtpServer> {
  const messages: MockSmtpServer['messages'] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, acceptMessage) {
      const {
        from,
        to,
        subject = '',
        text = '',
      } = await PostalMime.parse(await buffer(stream));
      messages.push({
        from: from?.address ?? '',
        to: to?.[0]?.address ?? '',
        subject,
        text: text.trimEnd(),
      });
      acceptMessage();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}?requireTLS=false`,
    messages,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
