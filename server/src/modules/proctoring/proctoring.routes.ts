import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  proctorEventBatchSchema,
  proctorEventReceiptSchema,
} from './proctoring.schemas.ts';
import { saveProctorEvents } from './proctoring.service.ts';
import { MAX_SNAPSHOT_BYTES, saveSnapshot } from './snapshots.service.ts';

export const proctoringRoutes = [
  defineRoute({
    operationId: 'saveProctorEvents',
    method: 'post',
    path: '/proctor-events',
    summary:
      'Store a batch of proctor events; an event whose id is already stored is ignored',
    access: 'student',
    body: proctorEventBatchSchema,
    response: proctorEventReceiptSchema,
    handle: ({ dependencies, student, body, now }) =>
      saveProctorEvents(dependencies.database, student.id, body, now),
  }),
  defineRoute({
    operationId: 'uploadSnapshot',
    method: 'post',
    path: '/proctor-events/:id/snapshot',
    summary: "Store an event's JPEG photo; the first upload is kept",
    access: 'student',
    priority: 'low',
    params: idParamsSchema,
    upload: { field: 'file', maxBytes: MAX_SNAPSHOT_BYTES },
    handle: ({ dependencies, student, params, file, now }) =>
      saveSnapshot(
        dependencies,
        { eventId: params.id, studentId: student.id, jpeg: file.buffer },
        now,
      ),
  }),
];
