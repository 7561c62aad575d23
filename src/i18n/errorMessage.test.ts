import { ApiError } from '../services/api';
import { getErrorMessage } from './errorMessage';

it('words a known problem code', () => {
  expect(getErrorMessage(new ApiError('already_attempted', 'detail'))).toBe(
    'You have already attempted this exam.',
  );
});

it.each([
  new ApiError('unlisted_code', 'detail'),
  new ApiError('constructor', 'detail'),
  new TypeError('detail'),
])('hides the technical message of %p', error => {
  expect(getErrorMessage(error)).toBe(
    'Something went wrong. Please try again.',
  );
});
