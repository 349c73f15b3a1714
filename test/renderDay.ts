import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { DayEdits, TrackPoint } from '@core/track/types';
import { roundTrackPoint } from '@core/trackFile/trackCodec';
import type { MapViewProps } from '@services/mapView';

import { createTestPhone } from './createTestPhone';
import { createTestServices } from './createTestServices';
import { buildLift, buildPiste } from './factories/mapFeatures';
import { buildDescent, buildLiftRide, buildTrack } from './factories/tracks';
import { buildLegCoordinates } from './factories/tracksMap';
import { FakeMapView } from './fakes/FakeMapView';
import { renderApp } from './renderApp';
import { createSyncFixture, DAY_AREA, flushPendingWork } from './syncFixture';

const FIRST_RUN = buildDescent({ turnDeg: 40, durationSec: 100 });
/** 300 m on the piste Larch, the lift Eagle, then 200 m off the pistes. It lasts from 10:00 to 10:08. */
export const TWO_RUN_LEGS = [
  FIRST_RUN,
  buildLiftRide(),
  buildDescent({ verticalM: 200, bearingDeg: 90 }),
];

const FEATURES = [
  buildPiste({ name: 'Larch', coordinates: buildLegCoordinates(FIRST_RUN) }),
  buildLift({ name: 'Eagle', coordinates: buildLegCoordinates(buildLiftRide(), [FIRST_RUN]) }),
];

/** A day that `otherDevice` has uploaded. `renderDay` opens it on a phone without its track. */
export async function setUpDay({
  points = buildTrack(TWO_RUN_LEGS),
  edits = null,
  fixture = createSyncFixture(),
}: {
  points?: TrackPoint[];
  edits?: DayEdits | null;
  fixture?: ReturnType<typeof createSyncFixture>;
} = {}) {
  const { server, user, areaData } = fixture;
  areaData.addArea(DAY_AREA, FEATURES);
  const otherDevice = await fixture.launchDevice();
  const { dayId } = await otherDevice.daysStore
    .getState()
    .importDay({ points: points.map(roundTrackPoint), name: null, utcOffsetMin: 60, edits });
  await flushPendingWork();

  const services = createTestServices(server);
  services.authBrowser.authorizationCode = user.authorizationCode;
  async function renderDay(subpath = '') {
    await renderApp(`/days/${dayId}${subpath}`, { ...createTestPhone(), server, user, services });
    await advanceTime(0);
    // A chart draws its cursor and handles only once it has a width.
    for (const chart of screen.queryAllByRole('img', { name: / over the / })) {
      fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 358, height: 106 } } });
    }
  }
  return { server, services, otherDevice, dayId, renderDay };
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

/** A screen reader's swipes on the adjustable control `name`. A negative `stepCount` decrements. */
export function adjustControl(name: string, stepCount: number) {
  for (let index = 0; index < Math.abs(stepCount); index += 1) {
    fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent: { actionName: stepCount > 0 ? 'increment' : 'decrement' },
    });
  }
}

export function getOverlayData(overlayId: string) {
  // The Map tab stays mounted behind the day.
  const mapProps: Partial<MapViewProps> | undefined = screen
    .UNSAFE_getAllByType(FakeMapView)
    .at(-1)?.props;
  return mapProps?.overlays?.find(({ id }) => id === overlayId)?.data;
}
