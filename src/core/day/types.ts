import type { DayAnalysis, DayTotals, TrackPoint } from '@core/track/types';

/** A position from the receiver. The active day assigns its segment. */
export type TrackFix = Omit<TrackPoint, 'segmentIndex'>;

/** A day that is being recorded. It exists only on the recording device. */
export interface ActiveDay {
  id: string;
  state: 'recording' | 'paused';
  startedAt: number;
  utcOffsetMin: number;
  segmentIndex: number;
  segmentStartedAt: number;
  /** The duration of the segments that have ended. */
  closedDurationMs: number;
}

export interface DayHeader {
  id: string;
  startedAt: number;
  endedAt: number;
  /** Where the day was skied; positive east of Greenwich. */
  utcOffsetMin: number;
  /** Empty for an untitled day. */
  title: string;
  areaId: string | null;
  areaName: string | null;
}

/** A finished day. */
export interface SkiDay extends DayHeader {
  titleUpdatedAt: number;
  analysis: DayAnalysis;
  /** Also covers `areaId` and `areaName`. */
  analysisUpdatedAt: number;
  healthSaved: boolean;
}

export type BackupStatus =
  | { state: 'synced' | 'pending' }
  /** `code` is the server's error code. */
  | { state: 'refused'; code: string };

/** What a logbook row and the season totals need. */
export interface DaySummary extends DayHeader, DayTotals {
  backup: BackupStatus;
}

export interface DayImportResult {
  outcome: 'imported' | 'duplicate';
  /** The new day, or the existing day that the import overlaps. */
  dayId: string;
}
