import type { Clock } from '@services/clock';

export const INITIAL_TIME = Date.parse('2027-01-09T09:00:00+01:00');

export class FakeClock implements Clock {
  private time = INITIAL_TIME;
  utcOffsetMin = 60;

  getTime = () => this.time;
  getUtcOffsetMin = () => this.utcOffsetMin;

  setTime(time: number) {
    this.time = time;
  }

  advanceTime(durationMs: number) {
    this.time += durationMs;
  }
}
