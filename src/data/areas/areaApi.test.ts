import { ServerUnreachableError } from '@core/errors/requestErrors';

import { parseFeatures } from './areaApi';

test('a truncated response counts as an unreachable server', () => {
  expect(() => parseFeatures('{"features":[{"ty')).toThrow(ServerUnreachableError);
});
