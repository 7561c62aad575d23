import { z } from 'zod';
import { runTransaction } from '../../../db/database.ts';
import { ValidationError } from '../../../http/errors.ts';
import { defineRoute } from '../../../http/route.ts';
import { recordAudit } from '../../audit/recordAudit.ts';
import { PAPER_ROLES } from '../editor/editor.schemas.ts';
import { MAX_UPLOAD_BYTES } from '../paperLimits.ts';
import { UnreadableFileError } from '../UnreadableFileError.ts';
import {
  createImageRow,
  imageIdSchema,
  insertImage,
  sendImage,
} from './images.service.ts';

export const imageAdminRoutes = [
  defineRoute({
    operationId: 'uploadQuestionImage',
    method: 'post',
    path: '/admin/question-images',
    summary:
      'Upload a PNG, JPEG, WebP or SVG image for a question or an option',
    access: PAPER_ROLES,
    upload: { field: 'file', maxBytes: MAX_UPLOAD_BYTES },
    status: 201,
    response: z
      .object({ id: z.string(), width: z.int(), height: z.int() })
      .meta({ id: 'UploadedImage' }),
    async handle({ dependencies, staff, now, file }) {
      const image = await createImageRow(file.buffer).catch(
        (error: unknown) => {
          throw error instanceof UnreadableFileError
            ? new ValidationError(
                [{ field: 'file', message: error.message }],
                'invalid_image',
              )
            : error;
        },
      );
      await runTransaction(dependencies.database, async transaction => {
        await insertImage(transaction, image);
        await recordAudit(
          transaction,
          { staff, now },
          {
            action: 'image.uploaded',
            targetId: null,
            details: { imageId: image.id },
          },
        );
      });
      return image;
    },
  }),
  defineRoute({
    operationId: 'getQuestionImage',
    method: 'get',
    path: '/admin/question-images/:imageId',
    summary: 'Get an uploaded image',
    access: PAPER_ROLES,
    params: z.object({ imageId: imageIdSchema }),
    produces: 'image/*',
    handle: ({ dependencies, params, response }) =>
      sendImage(dependencies.database, params.imageId, response),
  }),
];
