import { readFileSync } from 'node:fs';
import { StartupError, type ProductionConfig } from '../../config.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createApnsGateway, type ApnsGateway } from './apnsGateway.ts';
import { createWebPushGateway } from './webPushGateway.ts';

function createConfiguredApnsGateway({
  APNS_KEY_FILE: keyFile,
  APNS_KEY_ID: keyId,
  APNS_TEAM_ID: teamId,
  APNS_BUNDLE_ID: bundleId,
  APNS_ENVIRONMENT: environment,
}: ProductionConfig): ApnsGateway | null {
  if (!keyFile && !keyId && !teamId) {
    return null;
  }
  if (!keyFile || !keyId || !teamId) {
    throw new StartupError(
      'Invalid configuration:\n  APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID: expected all three or none',
    );
  }
  try {
    return createApnsGateway(bundleId, {
      token: { key: readFileSync(keyFile), keyId, teamId },
      production: environment === 'production',
    });
  } catch (error) {
    throw new StartupError(
      `Invalid configuration:\n  APNS_KEY_FILE: expected the path of a .p8 signing key (${String(error)})`,
    );
  }
}

/** A channel without its key gets a null gateway. */
export function createPushGateways(
  config: ProductionConfig,
): Pick<Dependencies, 'webPushGateway' | 'apnsGateway'> {
  return {
    webPushGateway: config.VAPID_PRIVATE_KEY
      ? createWebPushGateway({
          privateKey: config.VAPID_PRIVATE_KEY,
          contactEmail: config.SUPPORT_EMAIL,
          allowedOrigins: config.WEB_PUSH_HOSTS.map(host => `https://${host}`),
        })
      : null,
    apnsGateway: createConfiguredApnsGateway(config),
  };
}
