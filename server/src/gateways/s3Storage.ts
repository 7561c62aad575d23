import { Disk } from 'flydrive';
import { S3Driver } from 'flydrive/drivers/s3';
import type { S3Config } from '../config.ts';
import { limitConcurrency, type FileStorage } from './fileStorage.ts';

const CONCURRENCY = 50;
const TIMEOUT_MS = 5000;

/** The endpoint and the credentials are explicit, so the client never looks for them in its environment. */
export function createS3Storage(config: S3Config): FileStorage {
  const driver = new S3Driver({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    bucket: config.S3_BUCKET,
    credentials: {
      accessKeyId: config.S3_ACCESS_KEY_ID,
      secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    },
    forcePathStyle: true,
    visibility: 'private',
    // Many S3-compatible stores implement neither ACLs nor the optional checksums.
    supportsACL: false,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    maxAttempts: 2,
    requestHandler: {
      connectionTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
  });
  return limitConcurrency(new Disk(driver), CONCURRENCY);
}
