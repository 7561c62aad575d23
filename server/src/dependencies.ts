import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { PooledDatabase } from './db/database.ts';
import type { FileStorage } from './gateways/fileStorage.ts';
import type { MailGateway } from './gateways/mailGateway.ts';
import type { ApnsGateway } from './gateways/push/apnsGateway.ts';
import type { WebPushGateway } from './gateways/push/webPushGateway.ts';
import type { SmsGateway } from './gateways/smsGateway.ts';
import type { PasswordHasher } from './modules/auth/passwordHasher.ts';

/** What an entry point hands to `createApp` and `startWorker`. */
export interface Dependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: PooledDatabase;
  fileStorage: FileStorage;
  passwordHasher: PasswordHasher;
  mailGateway: MailGateway;
  /** Null when no SMS gateway is configured: the app then offers email only. */
  smsGateway: SmsGateway | null;
  /** Null without a VAPID key: browsers and Android phones then get no push. */
  webPushGateway: WebPushGateway | null;
  /** Null without an APNs key: iPhones then get no push. */
  apnsGateway: ApnsGateway | null;
}
