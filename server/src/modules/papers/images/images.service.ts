import { createHash } from 'node:crypto';
import { eq, inArray } from 'drizzle-orm';
import type { Response } from 'express';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Database } from '../../../db/database.ts';
import { questionImages } from '../../../db/schema/index.ts';
import { NotFoundError } from '../../../http/errors.ts';
import { normalizeImage } from './normalizeImage.ts';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;

export const imageIdSchema = z
  .string()
  .regex(/^[0-9a-f]{64}$/, 'expected the id of an uploaded image');

export type ImageRow = typeof questionImages.$inferSelect;
export type ImageSummary = Pick<ImageRow, 'id' | 'width' | 'height'>;

// An id is a digest of the content, so an entry never becomes stale.
const imageCache = new LRUCache<string, ImageRow, Database>({
  maxSize: MAX_CACHE_BYTES,
  sizeCalculation: image => image.bytes.length,
  ignoreFetchAbort: true,
  async fetchMethod(imageId, _staleValue, { context: database }) {
    const [image] = await database
      .select()
      .from(questionImages)
      .where(eq(questionImages.id, imageId));
    return image;
  },
});

/** Throws UnreadableFileError when `source` is not a supported image. */
export async function createImageRow(source: Buffer): Promise<ImageRow> {
  const id = createHash('sha256').update(source).digest('hex');
  return { id, ...(await normalizeImage(source)) };
}

export async function insertImage(
  database: Database,
  image: ImageRow,
): Promise<void> {
  await database.insert(questionImages).values(image).onConflictDoNothing();
}

/** Returns the images that exist, by id. */
export async function findImages(
  database: Database,
  imageIds: string[],
): Promise<Map<string, ImageSummary>> {
  const { id, width, height } = questionImages;
  const images = await database
    .select({ id, width, height })
    .from(questionImages)
    .where(inArray(id, imageIds));
  return new Map(images.map(image => [image.id, image]));
}

export async function sendImage(
  database: Database,
  imageId: string,
  response: Response,
): Promise<void> {
  const image = await imageCache.fetch(imageId, { context: database });
  if (!image) {
    throw new NotFoundError('image', imageId);
  }
  response.type(image.contentType).send(image.bytes);
}
