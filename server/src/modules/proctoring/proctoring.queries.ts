import { definePreparedQuery } from '../../db/database.ts';
import { ACTIVE_STUDENT_ID_SQL } from '../students/activeStudent.ts';

/** A three-hour exam that raises a flag every few seconds stays below it. */
export const MAX_ATTEMPT_EVENT_COUNT = 3000;

/** An attempt may store one photo per minute of its duration, plus reference and flag photos. */
const EXTRA_FILE_COUNT = 60;
const MAX_FILE_COUNT = 600;

/** Stores the events that are new, and adds only those to the counters. */
export const insertProctorEvents = definePreparedQuery<
  [
    accountSessionId: string,
    studentId: string | null,
    attemptId: string,
    deviceId: string,
    eventsJson: string,
    now: Date,
  ],
  { isProctored: boolean; eventCount: number; backgroundCount: number }
>(
  'insert_proctor_events',
  `
  with attempt as (
    select attempts.id, attempts.reopened_at, attempts.background_count,
      coalesce(exam_sessions.proctored, false) as is_proctored,
      coalesce(proctor_counters.event_count, 0) as event_count,
      case when attempts.device_id = $4 then attempts.device_model
        else (select device_model from replaced_devices where attempt_id = $3 and device_id = $4)
      end as device_model,
      case when attempts.device_id <> $4
        then (select replaced_at from replaced_devices where attempt_id = $3 and device_id = $4)
      end as replaced_at
    from attempts
    left join enrolments on enrolments.id = attempts.enrolment_id
    left join exam_sessions on exam_sessions.id = enrolments.session_id
    left join proctor_counters on proctor_counters.attempt_id = attempts.id
    where attempts.id = $3 and attempts.student_id = (${ACTIVE_STUDENT_ID_SQL})
    -- A takeover also locks the attempt and then its counters; the opposite order could deadlock.
    for no key update of attempts
  ), inserted as (
    insert into proctor_events (id, attempt_id, at, type, level, device_model)
    select event.id, attempt.id, event.at, event.type, round(event.level, 1), attempt.device_model
    from attempt, json_to_recordset($5) as event (id uuid, at timestamptz, type proctor_event_type, level numeric)
    where attempt.is_proctored and attempt.event_count < ${MAX_ATTEMPT_EVENT_COUNT}
    on conflict (id) do nothing
    returning type, at
  ), counted as (
    insert into proctor_counters as counters (attempt_id, last_flagged_at, event_count, no_face_count,
      multiple_faces_count, loud_audio_count, app_backgrounded_count, camera_lost_count)
    select $3, max($6::timestamptz) filter (where type not in ('snapshot', 'referencePhoto')), count(*),
      count(*) filter (where type = 'noFace'),
      count(*) filter (where type = 'multipleFaces'),
      count(*) filter (where type = 'loudAudio'),
      count(*) filter (where type = 'appBackgrounded'),
      count(*) filter (where type = 'cameraLost')
    from inserted
    having count(*) > 0
    on conflict (attempt_id) do update set
      last_flagged_at = greatest(counters.last_flagged_at, excluded.last_flagged_at),
      event_count = counters.event_count + excluded.event_count,
      no_face_count = counters.no_face_count + excluded.no_face_count,
      multiple_faces_count = counters.multiple_faces_count + excluded.multiple_faces_count,
      loud_audio_count = counters.loud_audio_count + excluded.loud_audio_count,
      app_backgrounded_count = counters.app_backgrounded_count + excluded.app_backgrounded_count,
      camera_lost_count = counters.camera_lost_count + excluded.camera_lost_count
  ), departures as (
    select count(*)::integer as count
    from inserted, attempt
    where inserted.type = 'appBackgrounded' and inserted.at >= coalesce(attempt.reopened_at, '-infinity')
      and inserted.at < coalesce(attempt.replaced_at, 'infinity')
  ), updated as (
    update attempts set background_count = background_count + departures.count
    from departures
    where attempts.id = $3 and departures.count > 0
  )
  select is_proctored as "isProctored", event_count as "eventCount",
    background_count + departures.count as "backgroundCount"
  from attempt, departures
  `,
);

/**
 * Gives an event its file key and counts the photo. `fileKey` is null when the attempt has reached
 * its limit or is past retention, and `isRepeat` is true when the event already had a key.
 */
export const reserveSnapshotFile = definePreparedQuery<
  [
    accountSessionId: string,
    studentId: string | null,
    eventId: string,
    keyPrefix: string,
    retentionCutoff: Date,
  ],
  {
    fileKey: string | null;
    isRepeat: boolean;
    isExpired: boolean;
    maxFileCount: number;
  }
>(
  'reserve_snapshot_file',
  `
  with event as (
    select proctor_events.attempt_id, proctor_events.type, proctor_events.file_key,
      coalesce(attempts.finalized_at <= $5, false) as is_expired,
      least(extract(epoch from attempts.deadline - attempts.started_at) / 60 + ${EXTRA_FILE_COUNT}, ${MAX_FILE_COUNT})::integer as max_file_count
    from proctor_events
    join attempts on attempts.id = proctor_events.attempt_id
    where proctor_events.id = $3 and attempts.student_id = (${ACTIVE_STUDENT_ID_SQL})
    for no key update of proctor_events
  ), counted as (
    update proctor_counters
    set file_count = file_count + 1, snapshot_count = snapshot_count + (event.type = 'snapshot')::integer
    from event
    where proctor_counters.attempt_id = event.attempt_id
      and event.file_key is null and not event.is_expired and file_count < event.max_file_count
    returning event.attempt_id
  ), reserved as (
    update proctor_events set file_key = $4::text || counted.attempt_id || '/' || id || '.jpg'
    from counted
    where id = $3
    returning file_key
  )
  select coalesce(file_key, (select file_key from reserved)) as "fileKey", file_key is not null as "isRepeat",
    is_expired as "isExpired", max_file_count as "maxFileCount"
  from event
  `,
);
