import { max } from 'd3-array';

import { getVerticalM } from '../passes/altitude';
import { LONG_GAP_SEC } from '../passes/gaps';
import { getAverageSpeedsMs } from '../passes/speed';
import { getTimeRange, type Sample } from '../samples';
import type { Exclusion, TimeRange } from '../types';

/** In a track without points at rest, a slow step this long is a stop plus real movement. */
const MIN_STOP_AND_GO_SEC = 20;

/** A traverse is any movement that counts and is neither a run nor a lift ride. */
export type SectionKind = 'run' | 'lift' | 'traverse' | 'rest' | Exclusion['reason'];

/** A classified and measured part of a track. Figures are not rounded. */
export interface Section extends TimeRange {
  kind: SectionKind;
  samples: Sample[];
  distanceM: number;
  verticalM: number;
  movingSec: number;
  /** Measured for runs and traverses only. */
  maxSpeedMs: number;
}

export function isExclusionReason(kind: SectionKind): kind is Exclusion['reason'] {
  return kind === 'liftDown' || kind === 'vehicle' || kind === 'userExcluded';
}

export function createSection(kind: SectionKind, samples: Sample[]): Section {
  let distanceM = 0;
  let movingSec = 0;
  samples.slice(1).forEach((sample) => {
    if (sample.isMoving) {
      distanceM += sample.stepM;
      if (sample.stepSec <= LONG_GAP_SEC) movingSec += sample.stepSec;
    } else if (kind === 'run' && sample.stepSec >= MIN_STOP_AND_GO_SEC) {
      distanceM += sample.stepM;
    }
  });
  const isSkiing = kind === 'run' || kind === 'traverse';
  return {
    kind,
    samples,
    ...getTimeRange(samples),
    distanceM,
    verticalM: distanceM > 0 ? getVerticalM(samples) : 0,
    movingSec,
    maxSpeedMs: isSkiing ? (max(getAverageSpeedsMs(samples)) ?? 0) : 0,
  };
}
