import {
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  type HealthConnectRecord,
} from 'react-native-health-connect';

import type { Workout } from '@core/health/workout';
import type { HealthService } from '@services/health';

const RECORD_TYPES = ['ExerciseSession', 'Distance', 'ActiveCaloriesBurned'] as const;

async function hasWritePermission(recordType: HealthConnectRecord['recordType']): Promise<boolean> {
  return (await getGrantedPermissions()).some(
    (permission) => permission.accessType === 'write' && permission.recordType === recordType,
  );
}

function createRecords(workout: Workout): HealthConnectRecord[] {
  const interval = {
    startTime: new Date(workout.startedAt).toISOString(),
    endTime: new Date(workout.endedAt).toISOString(),
  };
  const records: HealthConnectRecord[] = [
    { ...interval, recordType: 'ExerciseSession', exerciseType: ExerciseType.SKIING },
    { ...interval, recordType: 'Distance', distance: { value: workout.distanceM, unit: 'meters' } },
  ];
  if (workout.energyKcal !== null) {
    records.push({
      ...interval,
      recordType: 'ActiveCaloriesBurned',
      energy: { value: workout.energyKcal, unit: 'kilocalories' },
    });
  }
  return records;
}

export const healthConnectService: HealthService = {
  storeName: 'Health Connect',

  async requestWritePermission() {
    if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) {
      return 'unavailable';
    }
    await initialize();
    // A request would prompt again for the optional types that the user has declined.
    if (!(await hasWritePermission('ExerciseSession'))) {
      await requestPermission(
        RECORD_TYPES.map((recordType) => ({ accessType: 'write', recordType })),
      );
    }
    return (await hasWritePermission('ExerciseSession')) ? 'granted' : 'denied';
  },

  async writeWorkout(workout) {
    // `insertRecords` accepts one record type a call.
    for (const record of createRecords(workout)) {
      const { recordType } = record;
      if (recordType === 'ExerciseSession' || (await hasWritePermission(recordType))) {
        const metadata = {
          clientRecordId: `${workout.dayId}:${recordType}`,
          clientRecordVersion: 1,
          recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
        };
        await insertRecords([{ ...record, metadata }]);
      }
    }
  },
};
