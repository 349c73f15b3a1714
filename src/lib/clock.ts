import type { Clock } from '@services/clock';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getUtcOffsetMin: (timestamp) => 0 - new Date(timestamp).getTimezoneOffset(),
};
