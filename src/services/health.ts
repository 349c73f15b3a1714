import type { Workout } from '@core/health/workout';

/** `unavailable`: the device has no health store, or its health store needs an update. */
export type HealthPermission = 'granted' | 'denied' | 'unavailable';

/** Write-only access to the device's health store. */
export interface HealthService {
  /** The product name that the user knows. */
  storeName: string;
  /** Shows the system's prompt only if the permission is not granted yet. */
  requestWritePermission(): Promise<HealthPermission>;
  /** Requires a granted request. Idempotent: the store keeps one workout for each `dayId`. */
  writeWorkout(workout: Workout): Promise<void>;
}
