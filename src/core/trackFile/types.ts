import type { DayEdits, TrackPoint } from '@core/track/types';

/** A ski day as it is imported from a file or exported to one. */
export interface TrackFileDay {
  /** Strictly increasing in `t` and rounded with `roundTrackPoint`. */
  points: TrackPoint[];
  name: string | null;
  /** Where the day was skied; positive east of Greenwich. */
  utcOffsetMin: number;
  /** Null in files of other apps. */
  edits: DayEdits | null;
}

/** A point before validation. A missing or malformed number is NaN. */
export interface ParsedPoint extends Record<keyof TrackPoint, number> {
  utcOffsetMin: number;
}

/** The content of one GPX document or CSV table, in file order. */
export interface ParsedTrack {
  points: ParsedPoint[];
  name: string | null;
  /** The name of each segment's GPX track, by `segmentIndex`. */
  segmentNames: (string | null)[];
  /** Set for Firnline's own exports, which hold exactly one day. */
  exportedDay: { utcOffsetMin: number; edits: DayEdits } | null;
}
