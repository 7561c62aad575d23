import { expect, it, onTestFinished } from 'vitest';
import { createSmtpGateway } from '../../src/gateways/mailGateway.ts';
import { startMockSmtpServer } from '../support/mockSmtpServer.ts';

const message = {
  to: 'lakshmi@example.com',
  subject: 'Your code',
  text: 'कोड 123456 डालें।',
};

async function startSmtpServer(options) {
  const smtpServer = await startMockSmtpServer(options);
  onTestFinished(() => smtpServer.close());
  return smtpServer;
}

function sendMessage(smtpUrl) {
  return createSmtpGateway(smtpUrl, 'codes@example.com').sendMail(message);
}

function requireCredentials({ username, password }, _session, callback) {
  return username === 'padak' && password === 'p@ss'
    ? callback(null, { user: username })
    : callback(new Error('Invalid credentials'));
}

it('delivers a message with Devanagari text', async () => {
  const smtpServer = await startSmtpServer();

  await sendMessage(smtpServer.url);

  expect(smtpServer.messages).toEqual([
    { ...message, from: 'codes@example.com' },
  ]);
});

it('authenticates with the credentials in the URL', async () => {
  const smtpServer = await startSmtpServer({
    authOptional: false,
    onAuth: requireCredentials,
  });

  await sendMessage(smtpServer.url.replace('//', '//padak:p%40ss@'));

  expect(smtpServer.messages).toHaveLength(1);
});

it('rejects when the server refuses the credentials', async () => {
  const smtpServer = await startSmtpServer({
    authOptional: false,
    onAuth: requireCredentials,
  });

  await expect(
    sendMessage(smtpServer.url.replace('//', '//padak:wrong@')),
  ).rejects.toMatchObject({ code: 'EAUTH' });
});

it('rejects when the server refuses the recipient', async () => {
  const smtpServer = await startSmtpServer({
    onRcptTo: (_address, _session, callback) =>
      callback(new Error('Unknown mailbox')),
  });

  await expect(sendMessage(smtpServer.url)).rejects.toMatchObject({
    responseCode: 550,
  });
});

it('rejects when the server refuses the connection', async () => {
  const smtpServer = await startSmtpServer({
    onConnect: (_session, callback) =>
      callback(new Error('Service unavailable')),
  });

  await expect(sendMessage(smtpServer.url)).rejects.toMatchObject({
    responseCode: 554,
  });
});

it('refuses by default to send without TLS', async () => {
  const smtpServer = await startSmtpServer();

  await expect(
    sendMessage(smtpServer.url.replace('?requireTLS=false', '')),
  ).rejects.toMatchObject({ code: 'ETLS' });
});
