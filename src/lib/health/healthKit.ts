import {
  AuthorizationStatus,
  authorizationStatusFor,
  isHealthDataAvailable,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';

import type { HealthService } from '@services/health';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';

export const healthKitService: HealthService = {
  storeName: 'Apple Health',

  async requestWritePermission() {
    if (!isHealthDataAvailable()) {
      return 'unavailable';
    }
    // The result says that the request completed, not that the user consented.
    await requestAuthorization({ toShare: [WORKOUT_TYPE] });
    const status = authorizationStatusFor(WORKOUT_TYPE);
    return status === AuthorizationStatus.sharingAuthorized ? 'granted' : 'denied';
  },

  async writeWorkout({ dayId, startedAt, endedAt, distanceM, energyKcal }) {
    await saveWorkoutSample(
      WorkoutActivityType.downhillSkiing,
      // Samples would be a second write, not atomic with the workout.
      [],
      new Date(startedAt),
      new Date(endedAt),
      { distance: distanceM, energyBurned: energyKcal ?? undefined },
      { HKMetadataKeySyncIdentifier: dayId, HKMetadataKeySyncVersion: 1 },
    );
  },
};
