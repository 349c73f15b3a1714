import type { MapFeature } from '@core/area/types';

import { NO_EDITS } from '../edits';
import { type AreaIndex, createAreaIndex } from '../matching/areaIndex';
import { hasAcceptableAccuracy } from '../passes/filter';
import { prepareSegments } from '../passes/prepareSegments';
import type { Sample } from '../samples';
import { classifySegment } from '../sections/classifySegment';
import { buildIntervals } from '../sections/intervals';
import type { Section } from '../sections/section';
import { toDayTotals } from '../totals';
import type { DayTotals, Run, TrackPoint } from '../types';
import type { AltitudePoint } from '../views/timeline';
import { getTrackLines, type TrackLine } from '../views/trackLines';
import { getPositionAtTime, type TrackPosition } from '../views/trackPosition';
import { joinSamplesWithIntervals } from '../views/trackView';
import { clipSections, findCheckpointT, getContextStartT } from './checkpoint';
import { addProgress, NO_PROGRESS } from './progress';

const POINTS_PER_CHECKPOINT = 60;

export interface LiveSnapshot {
  totals: DayTotals;
  /** The last kept fix, with the current speed; null before the first. */
  position: TrackPosition | null;
  /** The run in progress, else the one before. */
  lastRun: Run | null;
  /** The whole day's altitude in at most `MAX_SPARKLINE_POINT_COUNT` points. */
  sparkline: AltitudePoint[];
  /** The lines before the checkpoint. The array is the same object until the checkpoint moves. */
  finalLines: readonly TrackLine[];
  /** The lines since the checkpoint. */
  openLines: TrackLine[];
}

function toLines(samples: Sample[], sections: readonly Section[]): TrackLine[] {
  return getTrackLines(joinSamplesWithIntervals(samples, buildIntervals(sections)));
}

/**
 * Runs the passes of `analyzeTrack` on a recording in progress. Everything before a checkpoint in
 * the last lift ride or long rest is kept as sums, so only the open lap is analyzed again.
 */
export class LiveAnalysis {
  private readonly area: AreaIndex;
  private openPoints: TrackPoint[] = [];
  private uncheckedPointCount = 0;
  private checkpointT = -Infinity;
  private finalProgress = NO_PROGRESS;
  private finalLines: readonly TrackLine[] = [];

  constructor(features: readonly MapFeature[] = []) {
    this.area = createAreaIndex(features);
  }

  /** The number of points that `getSnapshot` analyzes. */
  get openPointCount(): number {
    return this.openPoints.length;
  }

  /** Takes one fix, a batch, or all stored points of a recovered day. */
  appendPoints(points: readonly TrackPoint[]): void {
    for (const point of points) {
      if (point.t > this.checkpointT && hasAcceptableAccuracy(point)) this.openPoints.push(point);
    }
    this.uncheckedPointCount += points.length;
    if (this.uncheckedPointCount >= POINTS_PER_CHECKPOINT) this.advanceCheckpoint();
  }

  getSnapshot(): LiveSnapshot {
    const { samples, sections } = this.classifyOpenPoints();
    const openSections = clipSections(sections, { startT: this.checkpointT, endT: Infinity });
    const { totals, lastRun, sparkline } = addProgress(this.finalProgress, openSections, this.area);
    return {
      totals: toDayTotals(totals),
      position: getPositionAtTime({ samples }, Infinity),
      lastRun,
      sparkline,
      finalLines: this.finalLines,
      openLines: toLines(samples, openSections),
    };
  }

  private classifyOpenPoints(): { samples: Sample[]; sections: Section[] } {
    const segments = prepareSegments(this.openPoints, null);
    const context = { area: this.area, edits: NO_EDITS };
    return {
      samples: segments.flat(),
      sections: segments.flatMap((segment) => classifySegment(segment, context)),
    };
  }

  private advanceCheckpoint(): void {
    this.uncheckedPointCount = 0;
    const { samples, sections } = this.classifyOpenPoints();
    const checkpointT = findCheckpointT(samples, sections);
    if (checkpointT === null || checkpointT <= this.checkpointT) return;

    const finalSections = clipSections(sections, { startT: this.checkpointT, endT: checkpointT });
    this.finalProgress = addProgress(this.finalProgress, finalSections, this.area);
    this.finalLines = this.finalLines.concat(toLines(samples, finalSections));
    this.checkpointT = checkpointT;
    const contextStartT = getContextStartT(samples, checkpointT);
    this.openPoints = this.openPoints.filter(({ t }) => t >= contextStartT);
  }
}
