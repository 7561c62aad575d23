export const errors = {
  crashTitle: 'Something went wrong',
  crashMessage: 'It is not your fault, and your answers are saved. Try again.',
  loadFailed: 'This did not load',
  notCached: 'Connect to the internet to see this.',
  offlineTitle: 'No internet',
  unknown: 'Something went wrong. Please try again.',
  codes: {
    already_attempted: 'You have already attempted this exam.',
    internal_error: 'Padak is having trouble. Try again in a moment.',
    invalid_request: 'Something you entered is not right. Please check it.',
    network_error:
      'We could not reach Padak. Check your internet and try again.',
    not_found: 'We could not find this. It may have been removed.',
    session_expired: 'Please sign in again.',
    unexpected_response: 'Padak is having trouble. Try again in a moment.',
  },
};
