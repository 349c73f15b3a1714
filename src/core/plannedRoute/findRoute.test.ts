import fc from 'fast-check';

import type { MapFeature } from '@core/area/types';
import { toLatLon } from '@core/geo/distance';
import type { LatLon } from '@core/geo/types';
import { getPistes } from '@core/area/features';
import { generateAreaFeatures } from '@test/factories/generatedArea';
import {
  buildPosition,
  buildSlopeHut,
  buildSlopeLift,
  buildSlopePiste,
  formatResult,
} from '@test/factories/routeFeatures';

import { findRoute } from './findRoute';
import { buildRouteNetwork } from './network';
import type { RouteOptions } from './search';
import { summarizeRoute } from './summary';
import { DEFAULT_PACE } from './timing';

const BASE = buildPosition(0, 0);
const TOP = buildPosition(0, 1000);
const BASE_HUT = buildSlopeHut(0, 0);
const TOP_HUT = buildSlopeHut(0, 1000);
const CHAIR = buildSlopeLift('chair', '0,0 0,1000');
const GONDOLA = buildSlopeLift('gondola', '0,0 0,1000', { liftType: 'gondola' });
const T_BAR = buildSlopeLift('t-bar', '0,0 0,1000', { liftType: 't-bar' });
const DIRECT = buildSlopePiste('direct', '0,1000 0,0');
const BLACK = buildSlopePiste('black', '0,1000 0,0', { difficulty: 'advanced' });
const DETOUR = buildSlopePiste('detour', '0,1000 1200,500 0,0');
const UNRESTRICTED: RouteOptions = { maxDifficulty: 'expert', avoidDragLifts: false };

function searchFeatures(
  features: MapFeature[],
  start: LatLon,
  destination: MapFeature,
  options: Partial<RouteOptions> = {},
) {
  return findRoute(buildRouteNetwork(features), start, destination, {
    ...UNRESTRICTED,
    ...options,
  });
}

describe('pistes', () => {
  test('skis only the part between the start and a hut', () => {
    const result = searchFeatures([DIRECT], buildPosition(0, 800), buildSlopeHut(30, 300));

    expect(formatResult(result)).toEqual(['direct 500']);
  });

  test.each([true, false, null])('never skis up a piste with oneway=%s', (oneway) => {
    const piste = buildSlopePiste('piste', '0,1000 0,0', { oneway });

    expect(searchFeatures([piste], BASE, TOP_HUT).status).toBe('noRoute');
  });

  test('skis down a piste that is drawn uphill', () => {
    const piste = buildSlopePiste('piste', '0,0 0,1000');

    expect(formatResult(searchFeatures([piste], TOP, BASE_HUT))).toEqual(['piste 1000']);
  });

  test('does not cross a 50 m climb in the middle of a piste', () => {
    const piste = buildSlopePiste('piste', '0,1000,250 0,700,100 0,400,150 0,0,0');

    expect(searchFeatures([piste], TOP, BASE_HUT).status).toBe('noRoute');
  });

  test('skis the part of a piste below a climb', () => {
    const piste = buildSlopePiste('piste', '0,1000,250 0,700,100 0,400,150 0,0,0');

    expect(formatResult(searchFeatures([piste], buildPosition(0, 400), BASE_HUT))).toEqual([
      'piste 400',
    ]);
  });

  test('follows a level two-way piste against its drawn direction', () => {
    const piste = buildSlopePiste('piste', '0,1000,2 0,0,0', { oneway: false });

    expect(formatResult(searchFeatures([piste], BASE, TOP_HUT))).toEqual(['piste 1000']);
  });

  test('joins pistes that cross without a shared vertex', () => {
    const diagonal = buildSlopePiste('diagonal', '-400,800 400,200');

    const result = searchFeatures([DIRECT, diagonal], TOP, buildSlopeHut(400, 200));

    expect(formatResult(result)).toEqual(['direct 500', 'diagonal 500']);
  });

  test('stays on one of two intertwined pistes', () => {
    const left = buildSlopePiste('left', '0,1000 0,750 -50,625 0,500 0,250 -50,125 0,0');
    const right = buildSlopePiste('right', '0,1000 60,875 0,750 0,500 60,375 0,250 0,0');

    expect(formatResult(searchFeatures([left, right], TOP, BASE_HUT))).toEqual(['left 1039']);
  });

  test('merges the parts of a piste, including a shared section', () => {
    const parts = [
      buildSlopePiste('upper', '0,1000 0,700', { ref: '5' }),
      buildSlopePiste('shared', '0,700 0,300', { ref: '7, 5' }),
      buildSlopePiste('lower', '0,300 0,0', { ref: '5' }),
    ];

    expect(formatResult(searchFeatures(parts, TOP, BASE_HUT))).toEqual(['upper 1000']);
  });

  test('grades a merged step by its hardest part', () => {
    const parts = [
      buildSlopePiste('upper', '0,1000 0,500', { ref: '5' }),
      buildSlopePiste('lower', '0,500 0,0', { ref: '5', difficulty: 'advanced' }),
    ];

    expect(searchFeatures(parts, TOP, BASE_HUT)).toMatchObject({
      steps: [{ feature: { difficulty: 'advanced' } }],
    });
  });
});

describe('lifts', () => {
  test('bridges a 100 m gap at a station', () => {
    const piste = buildSlopePiste('piste', '100,1000 100,0');

    const result = searchFeatures([CHAIR, piste], BASE, buildSlopeHut(100, 500));

    expect(formatResult(result)).toEqual(['chair 1000', 'piste 500']);
  });

  test.each([
    ['300 m away', '300,1000 300,0'],
    ['40 m higher', '100,1000,290 300,990,280 300,0'],
    ['60 m lower', '100,1000,190 300,990,180 300,0'],
  ])('does not bridge to a piste %s', (_description, vertices) => {
    const piste = buildSlopePiste('piste', vertices);

    expect(searchFeatures([CHAIR, piste], BASE, buildSlopeHut(300, 500)).status).toBe('noRoute');
  });

  test('bridges a level 220 m gap between two stations', () => {
    const upper = buildSlopeLift('upper', '220,1000 220,2000');

    const result = searchFeatures([CHAIR, upper], BASE, buildSlopeHut(220, 2000));

    expect(formatResult(result)).toEqual(['chair 1000', 'upper 1000']);
  });

  test('does not board a lift from a piste below its cable', () => {
    const diagonal = buildSlopePiste('diagonal', '-400,800 400,200');

    expect(searchFeatures([CHAIR, diagonal], buildPosition(0, 500), TOP_HUT).status).toBe(
      'noRoute',
    );
  });

  test('does not leave a lift for a piste below its cable', () => {
    const diagonal = buildSlopePiste('diagonal', '-400,800 400,200');

    expect(searchFeatures([CHAIR, diagonal], BASE, buildSlopeHut(400, 200)).status).toBe('noRoute');
  });

  test.each([
    ['gondola', 'found'],
    ['cable_car', 'found'],
    ['funicular', 'found'],
    ['chair_lift', 'noRoute'],
    ['t-bar', 'noRoute'],
  ] as const)('a descent by %s gives %s', (liftType, expectedStatus) => {
    const lift = buildSlopeLift('lift', '0,0 0,1000', { liftType, oneway: false });

    expect(searchFeatures([lift], TOP, BASE_HUT).status).toBe(expectedStatus);
  });

  test('does not ride a one-way gondola down', () => {
    const lift = buildSlopeLift('lift', '0,0 0,1000', { liftType: 'gondola', oneway: true });

    expect(searchFeatures([lift], TOP, BASE_HUT).status).toBe('noRoute');
  });

  test('prefers a long piste to riding down', () => {
    expect(formatResult(searchFeatures([GONDOLA, DETOUR], TOP, BASE_HUT))).toEqual(['detour 2600']);
  });
});

describe('options', () => {
  test('takes a detour around a piste above maxDifficulty', () => {
    const result = searchFeatures([BLACK, DETOUR], TOP, BASE_HUT, { maxDifficulty: 'easy' });

    expect(formatResult(result)).toEqual(['detour 2600']);
  });

  test.each([
    ['an advanced', '0,1000 0,0', { difficulty: 'advanced' }, 'advanced'],
    ['an ungroomed easy', '0,1000 0,0', { isUngroomed: true }, 'advanced'],
    ['a gentle ungraded', '0,1000,50 0,0', { difficulty: null }, 'intermediate'],
    ['a steep ungraded', '0,1000,400 0,0', { difficulty: null }, 'advanced'],
    ['an ungroomed ungraded', '0,1000 0,0', { difficulty: null, isUngroomed: true }, 'expert'],
  ] as const)(
    'reports the level that %s piste needs',
    (_description, vertices, properties, maxDifficulty) => {
      const piste = buildSlopePiste('piste', vertices, properties);

      expect(searchFeatures([piste], TOP, BASE_HUT, { maxDifficulty: 'easy' })).toMatchObject({
        alternatives: [{ change: 'harderPistes', options: { maxDifficulty } }],
      });
    },
  );

  test.each([
    ['bottom', BASE],
    ['top', TOP],
  ])('keeps a beginner at the %s of a lift off a steep gap after it', (_description, start) => {
    const piste = buildSlopePiste('piste', '50,1000,228 300,990,200 300,0');

    const result = searchFeatures([CHAIR, piste], start, buildSlopeHut(300, 500), {
      maxDifficulty: 'easy',
    });

    expect(result).toMatchObject({
      alternatives: [{ options: { maxDifficulty: 'intermediate' } }],
    });
  });

  test('reports the lowest level that gives a route', () => {
    const red = buildSlopePiste('red', '0,1000 1200,500 0,0', { difficulty: 'intermediate' });

    expect(searchFeatures([BLACK, red], TOP, BASE_HUT, { maxDifficulty: 'novice' })).toMatchObject({
      alternatives: [{ options: { maxDifficulty: 'intermediate' } }],
    });
  });

  test('reports that a drag lift gives a route', () => {
    expect(searchFeatures([T_BAR], BASE, TOP_HUT, { avoidDragLifts: true })).toMatchObject({
      alternatives: [{ change: 'dragLifts', options: { avoidDragLifts: false } }],
    });
  });

  test('reports that a route needs both a harder piste and a drag lift', () => {
    const result = searchFeatures([T_BAR, BLACK], BASE, buildSlopeHut(0, 500), {
      maxDifficulty: 'easy',
      avoidDragLifts: true,
    });

    expect(result).toMatchObject({
      alternatives: [
        {
          change: 'harderPistesAndDragLifts',
          options: { maxDifficulty: 'advanced', avoidDragLifts: false },
        },
      ],
    });
  });

  test('offers no alternative when no options give a route', () => {
    const result = searchFeatures([DIRECT], BASE, TOP_HUT, {
      maxDifficulty: 'easy',
      avoidDragLifts: true,
    });

    expect(result).toEqual({ status: 'noRoute', alternatives: [] });
  });
});

describe('start and destination', () => {
  test('leads to the bottom station of a gondola', () => {
    expect(formatResult(searchFeatures([GONDOLA, DIRECT], TOP, GONDOLA))).toEqual(['direct 1000']);
  });

  test('leads to the top of a piste', () => {
    expect(formatResult(searchFeatures([CHAIR, DETOUR], BASE, DETOUR))).toEqual(['chair 1000']);
  });

  test('joins a piste midway when its top is unreachable', () => {
    const diagonal = buildSlopePiste('diagonal', '-400,800 400,200');

    expect(formatResult(searchFeatures([DIRECT, diagonal], TOP, diagonal))).toEqual(['direct 500']);
  });

  test('adds up the walks at both ends', () => {
    const result = searchFeatures([CHAIR], buildPosition(200, 0), buildSlopeHut(50, 1000));

    expect(result).toMatchObject({ accessDistanceM: expect.closeTo(250, 0) });
  });

  test('reports a destination within walking distance', () => {
    expect(searchFeatures([GONDOLA], buildPosition(80, 0), GONDOLA)).toEqual({
      status: 'alreadyThere',
      walkingDistanceM: expect.closeTo(80, 0),
    });
  });

  test('reports a start far from any piste', () => {
    expect(searchFeatures([DIRECT], buildPosition(600, 500), BASE_HUT).status).toBe('startTooFar');
  });

  test('reports a hut far from any piste', () => {
    expect(searchFeatures([DIRECT], TOP, buildSlopeHut(600, 0)).status).toBe('destinationTooFar');
  });

  test('accepts an area without pistes or lifts', () => {
    expect(searchFeatures([BASE_HUT], TOP, BASE_HUT).status).toBe('startTooFar');
  });
});

test('a search leaves the graph unchanged', () => {
  const network = buildRouteNetwork([CHAIR, DIRECT]);
  const countElements = () => [network.graph.getNodeCount(), network.graph.getLinkCount()];
  const expectedCounts = countElements();

  findRoute(network, buildPosition(0, 300), buildSlopeHut(0, 700), UNRESTRICTED);

  expect(countElements()).toEqual(expectedCounts);
});

test('every route in a connected area has connected steps', () => {
  const features = generateAreaFeatures(9);
  const network = buildRouteNetwork(features);
  const starts = getPistes(features).flatMap(({ geometry }) => geometry.coordinates.map(toLatLon));

  fc.assert(
    fc.property(fc.constantFrom(...starts), fc.constantFrom(...features), (start, destination) => {
      const result = findRoute(network, start, destination, UNRESTRICTED);
      return result.status === 'found'
        ? summarizeRoute(result, DEFAULT_PACE).steps.every(({ isConnected }) => isConnected)
        : result.status === 'alreadyThere';
    }),
    { seed: 1 },
  );
});
