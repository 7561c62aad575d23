import { z } from 'zod';
import { proctorEventType } from '../../db/schema/index.ts';
import { idSchema, instantSchema } from '../../http/schemas.ts';
import { deviceIdSchema } from '../attempts/attempts.schemas.ts';

const MAX_BATCH_EVENT_COUNT = 200;

export const proctorEventTypeSchema = z.enum(proctorEventType.enumValues);

const proctorEventSchema = z
  .object({
    id: idSchema,
    // The server logs `deviceChanged` itself.
    type: proctorEventTypeSchema.exclude(['deviceChanged']),
    at: instantSchema,
    level: z
      .number()
      .min(-200)
      .max(0)
      .optional()
      .meta({ description: 'dBFS, for loudAudio.' }),
  })
  .meta({ id: 'ProctorEvent' });

export const proctorEventBatchSchema = z.object({
  attemptId: idSchema,
  deviceId: deviceIdSchema,
  events: z.array(proctorEventSchema).max(MAX_BATCH_EVENT_COUNT),
});

export type ProctorEventBatch = z.output<typeof proctorEventBatchSchema>;

export const proctorEventReceiptSchema = z.object({ backgroundCount: z.int() });
