import type { Workout } from '@core/health/workout';
import type { HealthPermission, HealthService } from '@services/health';

export class FakeHealth implements HealthService {
  storeName = 'Apple Health';
  permission: HealthPermission = 'granted';
  /** By day id. */
  readonly workouts = new Map<string, Workout>();
  writeCount = 0;

  async requestWritePermission() {
    return this.permission;
  }

  async writeWorkout(workout: Workout) {
    this.writeCount += 1;
    this.workouts.set(workout.dayId, workout);
  }
}
