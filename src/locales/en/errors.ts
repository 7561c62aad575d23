export const errors = {
  crashTitle: 'Something went wrong',
  crashMessage: 'It is not your fault, and your answers are saved. Try again.',
  loadFailed: 'This did not load',
  notCached: 'Connect to the internet to see this.',
  offlineTitle: 'No internet',
  unknown: 'Something went wrong. Please try again.',
  codes: {
    class_not_eligible: 'This exam is not for your class.',
    enrolment_closed: 'Enrolment for this date has closed.',
    enrolment_started: 'This exam has started, so you cannot withdraw.',
    already_attempted: 'You have already attempted this exam.',
    attempt_disqualified:
      'The exam team disqualified it after a review. If you think this is a mistake, ask a parent to write to us.',
    attempt_not_submitted:
      'Your analysis will be ready as soon as the test reaches us.',
    results_not_published:
      'You will see your score, ranks and answers here on results day.',
    internal_error: 'Padak is having trouble. Try again in a moment.',
    invalid_request: 'Something you entered is not right. Please check it.',
    network_error:
      'We could not reach Padak. Check your internet and try again.',
    not_found: 'We could not find this. It may have been removed.',
    session_expired: 'Please sign in again.',
    unexpected_response: 'Padak is having trouble. Try again in a moment.',
    paper_not_ready:
      'The question paper is not ready yet. Try again in a moment.',
    window_closed: 'The time to start this exam is over.',
    window_not_open: 'This exam has not opened yet.',
    account_exists:
      'You already have an account. Sign in, or reset your password.',
    account_not_found: 'You have no account with this number or email yet.',
    age_out_of_range: 'Check the year. A student must be 3 to 20 years old.',
    challenge_expired: 'This took too long. Go back and start again.',
    class_locked:
      'You have started an exam this school year. Write to us to change the class.',
    consent_outdated:
      'Our privacy notice has changed. Close Padak and open it again.',
    code_expired: 'This code no longer works. Ask for a new one.',
    deletion_pending: 'This profile is waiting to be deleted.',
    delivery_failed:
      'We could not send the code. Check what you typed and try again.',
    exam_in_progress:
      'An exam is running on this account. Try again when it is over.',
    identifier_taken: 'Another account already uses this number or email.',
    identifier_unchanged: 'You already sign in with this one.',
    invalid_credentials:
      'These details do not match an account. Check them and try again.',
    overloaded: 'Padak is very busy. Try again in a moment.',
    rate_limited: 'Too many tries. Please wait a while and try again.',
    resend_too_soon:
      'We have just sent a code. Wait 30 seconds to get another.',
    sms_unavailable: 'We cannot send an SMS. Please use an email address.',
    student_limit_reached: 'An account can have up to five children.',
    unknown_receipt: 'No request has this code. Check it and try again.',
    wrong_code: 'This code is not right. Check it and try again.',
    wrong_password: 'This password is not right.',
  },
};
