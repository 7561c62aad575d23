import { parseArgs } from 'node:util';
import { z } from 'zod';
import { configSchema, parseConfig, StartupError } from '../config.ts';
import { connectDatabase, runTransaction } from '../db/database.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { ConflictError } from '../http/errors.ts';
import { createLogger } from '../logger.ts';
import {
  INVITATION_LIFETIME_DAYS,
  saveInvitation,
} from '../modules/staff/invitations.ts';
import {
  invitationSchema,
  type Invitation,
} from '../modules/staff/staff.schemas.ts';
import { runEntry } from './runEntry.ts';

const USAGE =
  'Usage: npm run administrator:create --prefix server -- --email ADDRESS --name NAME';

function parseInvitation(): Invitation {
  const { values } = parseArgs({
    options: { email: { type: 'string' }, name: { type: 'string' } },
    strict: false,
  });
  const result = invitationSchema.safeParse({
    ...values,
    role: 'administrator',
  });
  if (!result.success) {
    throw new StartupError(`${z.prettifyError(result.error)}\n${USAGE}`);
  }
  return result.data;
}

await runEntry(async () => {
  const invitation = parseInvitation();
  const config = parseConfig(
    configSchema.pick({ DATABASE_URL: true, PUBLIC_URL: true }),
    process.env,
  );
  await migrateDatabase(config.DATABASE_URL);
  const database = connectDatabase(config.DATABASE_URL, createLogger('warn'));
  try {
    const { invitationUrl } = await runTransaction(database, transaction =>
      saveInvitation(
        transaction,
        { staff: null, now: new Date() },
        invitation,
        config.PUBLIC_URL,
      ),
    );
    console.log(
      `Open this link within ${INVITATION_LIFETIME_DAYS} days to choose the password of ${invitation.email}:\n${invitationUrl}`,
    );
  } catch (error) {
    throw error instanceof ConflictError
      ? new StartupError(error.message)
      : error;
  } finally {
    await database.$client.end();
  }
});
