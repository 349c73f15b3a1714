import type { LineFeature } from '@core/area/types';
import {
  buildSlopeLift,
  buildSlopePiste,
  formatResult,
  formatSteps,
} from '@test/factories/routeFeatures';

import { appendStep, connectStep, removeStep } from './editRoute';
import { buildRouteNetwork } from './network';
import type { RouteOptions } from './search';
import { summarizeRoute } from './summary';
import { DEFAULT_PACE } from './timing';
import type { RouteStep } from './types';

const CHAIR = buildSlopeLift('chair', '0,0 0,1000');
const DIRECT = buildSlopePiste('direct', '0,1000 0,0');
const DIAGONAL = buildSlopePiste('diagonal', '-400,800 400,200', { difficulty: 'intermediate' });
const EAST_CHAIR = buildSlopeLift('east', '400,200 400,900');
const VALLEY_GONDOLA = buildSlopeLift('valley', '0,-2000 0,0', { liftType: 'gondola' });
const RIDGE_GONDOLA = buildSlopeLift('ridge', '-2000,1000,200 0,1000,250', { liftType: 'gondola' });
const WEST_CHAIR = buildSlopeLift('west', '-2000,1000,200 -2000,1500');
const FEATURES = [CHAIR, DIRECT, DIAGONAL, EAST_CHAIR, VALLEY_GONDOLA, RIDGE_GONDOLA, WEST_CHAIR];
const NETWORK = buildRouteNetwork(FEATURES);
const OPTIONS: RouteOptions = { maxDifficulty: 'expert', avoidDragLifts: false };

function appendFeatures(features: LineFeature[]) {
  return features.reduce<RouteStep[]>((steps, feature) => {
    const result = appendStep(NETWORK, steps, feature);
    if (result.status !== 'edited') {
      throw new Error(`Unexpected status=${result.status}`);
    }
    return result.steps;
  }, []);
}

function getConnections(steps: RouteStep[]) {
  return summarizeRoute({ steps }, DEFAULT_PACE).steps.map(({ isConnected }) => isConnected);
}

describe('appendStep', () => {
  test('trims crossing pistes to the parts skied', () => {
    expect(formatSteps(appendFeatures([CHAIR, DIRECT, DIAGONAL]))).toEqual([
      'chair 1000',
      'direct 500',
      'diagonal 500',
    ]);
  });

  test('leaves a piste where it passes a bottom station', () => {
    const lift = buildSlopeLift('lift', '50,400 50,900');

    expect(formatSteps(appendFeatures([DIRECT, lift]))).toEqual(['direct 600', 'lift 500']);
  });

  test('orients a piste that is drawn uphill', () => {
    const [step] = appendFeatures([buildSlopePiste('piste', '0,0 0,1000')]);

    expect(step?.coordinates).toEqual(DIRECT.geometry.coordinates);
  });

  test('rides a gondola down when the route reaches its top station', () => {
    const steps = appendFeatures([DIRECT, VALLEY_GONDOLA]);

    expect(summarizeRoute({ steps }, DEFAULT_PACE).steps[1]?.isLiftDown).toBe(true);
  });

  test('reverses a connecting gondola to meet the next step', () => {
    expect(getConnections(appendFeatures([RIDGE_GONDOLA, WEST_CHAIR]))).toEqual([true, true]);
  });

  test('marks a step that does not meet its predecessor', () => {
    expect(getConnections(appendFeatures([CHAIR, DIRECT, EAST_CHAIR]))).toEqual([
      true,
      true,
      false,
    ]);
  });

  test('keeps both descents of a repeated piste whole', () => {
    const piste = buildSlopePiste('piste', '0,1000 1200,500 0,0');

    expect(formatSteps(appendFeatures([piste, piste]))).toEqual(['piste 2600', 'piste 2600']);
  });

  test('refuses step 501', () => {
    const steps = appendFeatures(Array(500).fill(CHAIR));

    expect(appendStep(NETWORK, steps, DIRECT)).toEqual({
      status: 'tooManySteps',
      maxStepCount: 500,
    });
  });
});

describe('removeStep', () => {
  test('restores the end of the previous piste', () => {
    expect(formatSteps(removeStep(NETWORK, appendFeatures([DIRECT, DIAGONAL]), 1))).toEqual([
      'direct 1000',
    ]);
  });

  test('restores the start of the next piste', () => {
    expect(formatSteps(removeStep(NETWORK, appendFeatures([DIRECT, DIAGONAL]), 0))).toEqual([
      'diagonal 1000',
    ]);
  });

  test('joins the steps that become adjacent', () => {
    const steps = appendFeatures([DIRECT, WEST_CHAIR, DIAGONAL]);

    expect(formatSteps(removeStep(NETWORK, steps, 1))).toEqual(['direct 500', 'diagonal 500']);
  });

  test('rejects an index out of range', () => {
    expect(() => removeStep(NETWORK, [], 0)).toThrow('index=0');
  });
});

describe('connectStep', () => {
  test('inserts the pistes between two lifts', () => {
    const result = connectStep(NETWORK, appendFeatures([CHAIR, EAST_CHAIR]), 1, OPTIONS);

    expect(formatResult(result)).toEqual(['chair 1000', 'direct 500', 'diagonal 500', 'east 700']);
  });

  test('leaves the previous piste midway', () => {
    const result = connectStep(NETWORK, appendFeatures([DIRECT, EAST_CHAIR]), 1, OPTIONS);

    expect(formatResult(result)).toEqual(['direct 500', 'diagonal 500', 'east 700']);
  });

  test('inserts a lift between two descents of one piste', () => {
    const result = connectStep(NETWORK, appendFeatures([DIRECT, DIRECT]), 1, OPTIONS);

    expect(formatResult(result)).toEqual(['direct 1000', 'chair 1000', 'direct 1000']);
  });

  test('boards a connecting gondola at the nearer end', () => {
    const result = connectStep(
      NETWORK,
      appendFeatures([VALLEY_GONDOLA, RIDGE_GONDOLA]),
      1,
      OPTIONS,
    );

    expect(formatResult(result)).toEqual(['valley 2000', 'chair 1000', 'ridge 2000']);
  });

  test('skis a selected piste instead of leaving it at the top station', () => {
    const result = connectStep(NETWORK, appendFeatures([DIRECT, WEST_CHAIR]), 1, OPTIONS);

    expect(formatResult(result)).toEqual(['direct 1000', 'chair 1000', 'ridge 2000', 'west 500']);
  });

  test('reports the level that a connection needs', () => {
    const steps = appendFeatures([CHAIR, EAST_CHAIR]);

    expect(connectStep(NETWORK, steps, 1, { ...OPTIONS, maxDifficulty: 'easy' })).toMatchObject({
      alternatives: [{ options: { maxDifficulty: 'intermediate' } }],
    });
  });

  test('refuses a connection that exceeds 500 steps', () => {
    const steps = appendFeatures(Array(500).fill(CHAIR));

    expect(connectStep(NETWORK, steps, 1, OPTIONS).status).toBe('tooManySteps');
  });
});

describe('after a map update', () => {
  const networkWithNewIds = buildRouteNetwork(
    FEATURES.map((feature) => ({
      ...feature,
      properties: { ...feature.properties, id: `new-${feature.properties.id}` },
    })),
  );

  test('restores a trimmed piste whose id changed', () => {
    const savedSteps = appendFeatures([DIRECT, DIAGONAL]);

    expect(formatSteps(removeStep(networkWithNewIds, savedSteps, 1))).toEqual(['direct 1000']);
  });

  test('connects steps whose ids changed', () => {
    const result = connectStep(networkWithNewIds, appendFeatures([CHAIR, CHAIR]), 1, OPTIONS);

    expect(formatResult(result)).toEqual(['chair 1000', 'new-direct 1000', 'chair 1000']);
  });

  test('appends to a piste that was deleted from the map', () => {
    const result = appendStep(buildRouteNetwork([DIAGONAL]), appendFeatures([DIRECT]), DIAGONAL);

    expect(formatResult(result)).toEqual(['direct 500', 'diagonal 500']);
  });
});
