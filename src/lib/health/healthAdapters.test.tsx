import type { Workout } from '@core/health/workout';

import { healthConnectService } from './healthConnect';
import { healthKitService } from './healthKit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  authorizationStatusFor: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  requestAuthorization: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  insertRecords: jest.fn(),
  requestPermission: jest.fn(),
}));
const healthKit = jest.requireMock('@kingstinct/react-native-healthkit');
const healthConnect = jest.requireMock('react-native-health-connect');

const WORKOUT: Workout = {
  dayId: 'day-1',
  startedAt: Date.parse('2027-01-09T08:00:00Z'),
  endedAt: Date.parse('2027-01-09T14:00:00Z'),
  distanceM: 31_200,
  energyKcal: 1080,
};

beforeEach(() => jest.resetAllMocks());

describe('HealthKit', () => {
  beforeEach(() => {
    healthKit.isHealthDataAvailable.mockReturnValue(true);
    healthKit.requestAuthorization.mockResolvedValue(true);
  });

  test('requests no read access', async () => {
    await healthKitService.requestWritePermission();

    expect(healthKit.requestAuthorization.mock.calls).toEqual([
      [{ toShare: ['HKWorkoutTypeIdentifier'] }],
    ]);
  });

  test.each([
    ['sharingAuthorized', 'granted'],
    ['sharingDenied', 'denied'],
  ])('reports the status %s as %s', async (status, expectedPermission) => {
    healthKit.authorizationStatusFor.mockReturnValue(healthKit.AuthorizationStatus[status]);

    expect(await healthKitService.requestWritePermission()).toBe(expectedPermission);
  });

  test('saves a downhill workout with the day id as its sync identifier', async () => {
    await healthKitService.writeWorkout(WORKOUT);

    expect(healthKit.saveWorkoutSample).toHaveBeenCalledWith(
      healthKit.WorkoutActivityType.downhillSkiing,
      [],
      new Date(WORKOUT.startedAt),
      new Date(WORKOUT.endedAt),
      { distance: 31_200, energyBurned: 1080 },
      { HKMetadataKeySyncIdentifier: 'day-1', HKMetadataKeySyncVersion: 1 },
    );
  });
});

describe('Health Connect', () => {
  const PERMISSIONS = [
    { accessType: 'write', recordType: 'ExerciseSession' },
    { accessType: 'write', recordType: 'Distance' },
    { accessType: 'write', recordType: 'ActiveCaloriesBurned' },
  ];

  function getInsertedIds() {
    const records: { metadata: { clientRecordId: string } }[] =
      healthConnect.insertRecords.mock.calls.flat(2);
    return records.map(({ metadata }) => metadata.clientRecordId);
  }

  beforeEach(() => {
    healthConnect.getSdkStatus.mockResolvedValue(healthConnect.SdkAvailabilityStatus.SDK_AVAILABLE);
    healthConnect.getGrantedPermissions.mockResolvedValue(PERMISSIONS);
  });

  test('requests no read access', async () => {
    healthConnect.getGrantedPermissions.mockResolvedValueOnce([]);

    expect(await healthConnectService.requestWritePermission()).toBe('granted');
    expect(healthConnect.requestPermission.mock.calls).toEqual([[PERMISSIONS]]);
  });

  test('is denied without the exercise permission', async () => {
    healthConnect.getGrantedPermissions.mockResolvedValue(PERMISSIONS.slice(1));

    expect(await healthConnectService.requestWritePermission()).toBe('denied');
  });

  test('is unavailable when the provider needs an update', async () => {
    healthConnect.getSdkStatus.mockResolvedValue(
      healthConnect.SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
    );

    expect(await healthConnectService.requestWritePermission()).toBe('unavailable');
  });

  test('derives each record id from the day id', async () => {
    await healthConnectService.writeWorkout(WORKOUT);

    expect(getInsertedIds()).toEqual([
      'day-1:ExerciseSession',
      'day-1:Distance',
      'day-1:ActiveCaloriesBurned',
    ]);
  });

  test('omits the energy record of a workout without energy', async () => {
    await healthConnectService.writeWorkout({ ...WORKOUT, energyKcal: null });

    expect(getInsertedIds()).toEqual(['day-1:ExerciseSession', 'day-1:Distance']);
  });

  test('skips the record types that the user has declined', async () => {
    healthConnect.getGrantedPermissions.mockResolvedValue(PERMISSIONS.slice(0, 1));

    await healthConnectService.writeWorkout(WORKOUT);

    expect(getInsertedIds()).toEqual(['day-1:ExerciseSession']);
  });
});
