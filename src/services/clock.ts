export interface Clock {
  /** Unix milliseconds. */
  getTime(): number;
  /** Offset of the device's time zone at `timestamp`, positive east of Greenwich. */
  getUtcOffsetMin(timestamp: number): number;
}
