import { capitalizeText } from '../utils/formatText';
import { ApiError } from './ApiError';

const DEFAULT_MESSAGE =
  'Something went wrong on our side. Try again in a moment.';

const MESSAGES_BY_CODE: Partial<Record<string, string>> = {
  network_error:
    'The server can’t be reached. Check your connection and try again.',
  unexpected_response: 'The server isn’t answering. Try again in a moment.',
  overloaded: 'The server is busy. Try again in a moment.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  not_found: 'This no longer exists. Someone may have deleted it.',
  payload_too_large: 'This is too large to send.',
  unauthenticated:
    'You had been signed out, so nothing was changed. Try again.',
  role_not_allowed: 'Your role doesn’t allow this. Ask an administrator.',

  invalid_credentials: 'That email address and password don’t match.',
  wrong_code: 'That code isn’t right. Check the newest email.',
  code_expired: 'That code no longer works. Ask for a new one.',
  challenge_expired: 'That code no longer works. Go back and start again.',
  resend_too_soon:
    'A code was sent moments ago. Wait half a minute to get another.',
  delivery_failed: 'The email couldn’t be sent. Try again in a moment.',
  invitation_expired:
    'This invitation has been used, replaced or has expired. Ask an administrator for a new one.',
  staff_not_active: 'This address doesn’t belong to an active staff member.',
  staff_exists: 'This address already belongs to a staff member.',
  last_administrator: 'Padak needs at least one active administrator.',

  exam_code_taken: 'Another exam already has this code.',
  exam_in_use: 'This exam has papers or sessions, so it can’t be deleted.',
  exam_classes_in_use:
    'This exam has papers or sessions for a class outside that range.',

  paper_frozen:
    'A student has attempted this paper, so its questions and marks can’t change. Duplicate it to make a new version.',
  paper_scheduled:
    'This paper belongs to a session. Take it off the session first.',
  paper_published: 'This paper is published. Unpublish it first.',
  edit_conflict:
    'Someone else changed this first, so your change wasn’t saved.',
  section_not_empty:
    'A section that you removed has questions. Move or delete them first.',
  too_many_questions: 'A paper holds at most 2,000 questions.',
  too_many_sections:
    'A paper has at most 20 sections. Check the Section column.',

  window_in_past: 'This start window has already ended. Choose a later time.',
  window_too_short:
    'A student who hasn’t finished started after this window would end. Make it longer.',
  enrolment_closes_too_late:
    'Enrolment must close by the end of the start window.',
  results_too_early:
    'Results would publish before the last student’s time is up. Move the session’s results time later.',
  paper_not_available:
    'This paper now belongs to another session. Choose another.',
  session_started:
    'Students have started this session, so its start, duration, proctoring and paper are fixed, and it can’t be cancelled.',
  results_published:
    'This session’s results are published, so this can’t change.',
  attempt_ended: 'This attempt has ended. Reopen it instead.',
  attempt_in_progress:
    'This attempt is still running. Give extra time instead.',
  no_attempts: 'Nobody has sat this session.',
  results_not_published: 'These results haven’t been published yet.',
  no_pending_changes: 'Nothing has changed since the last publication.',
  no_late_upload: 'The earlier answers have already been restored.',
  late_upload_changed:
    'More late answers have just arrived, so nothing was restored. Check the new scores.',
  publication_in_past: 'This time has passed. Choose a later one, or “Now”.',
  notice_published:
    'This notice has been published meanwhile, so only its text can change. Reload the page.',
  deletion_not_pending: 'This request has already been completed or withdrawn.',
  exam_in_progress: 'This student is sitting an exam. Try again when it ends.',
};

interface FieldMessage {
  field: string;
  message: string;
}

/** The message for each field that the server refused. */
export function getFieldMessages(error: unknown): FieldMessage[] {
  if (!(error instanceof ApiError)) {
    return [];
  }
  return error.errors.map(({ field, message }) => ({
    field,
    message: MESSAGES_BY_CODE[error.code] ?? capitalizeText(message),
  }));
}

/** A refusal with an unlisted code shows the server's own detail. */
export function getProblemMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return DEFAULT_MESSAGE;
  }
  return (
    MESSAGES_BY_CODE[error.code] ??
    (error.status < 500 ? capitalizeText(error.detail) : DEFAULT_MESSAGE)
  );
}
