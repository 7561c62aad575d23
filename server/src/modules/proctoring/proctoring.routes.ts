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
    access: 'requestedStudent',
    body: proctorEventBatchSchema,
    response: proctorEventReceiptSchema,
    handle: ({ dependencies, requestedStudent, body, now }) =>
      saveProctorEvents(dependencies.database, requestedStudent, body, now),
  }),
  defineRoute({
    operationId: 'uploadSnapshot',
    method: 'post',
    path: '/proctor-events/:id/snapshot',
    summary: "Store an event's JPEG photo; the first upload is kept",
    access: 'requestedStudent',
    priority: 'low',
    params: idParamsSchema,
    upload: { field: 'file', maxBytes: MAX_SNAPSHOT_BYTES },
    handle: ({ dependencies, requestedStudent, params, file, now }) =>
      saveSnapshot(
        dependencies,
        requestedStudent,
        { eventId: params.id, jpeg: file.buffer },
        now,
      ),
  }),
];
