import { getErrorCause } from './errorCause';
import { ApiError } from './requestErrors';

test.each([
  [401, 'unauthorized'],
  [404, 'notFound'],
  [422, 'unknown'],
  [429, 'rateLimited'],
  [503, 'server'],
])('status %i has the cause %s', (status, expectedCause) => {
  expect(getErrorCause(new ApiError(status, 'code', 'message'))).toBe(expectedCause);
});
