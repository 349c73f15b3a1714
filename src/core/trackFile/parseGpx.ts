import { strFromU8 } from 'fflate';

import type { DayEdits, TimeRange } from '@core/track/types';

import { checkByteCount, checkPointCount, MAX_GPX_POINT_COUNT } from './limits';
import { parseDateTime, parseDecimal } from './parseValues';
import { TrackFileError } from './trackFileError';
import type { ParsedPoint, ParsedTrack } from './types';
import { walkXml, type XmlAttributes, type XmlVisitor } from './walkXml';

const ROOT_TAG_PATTERN = /<([\w.-]+:)?gpx\b/;
const ROOT_TAG_SEARCH_BYTES = 16 * 1024;

function parseTimeRange({ start = '', end = '' }: XmlAttributes): TimeRange {
  const range = { startT: parseDateTime(start).t, endT: parseDateTime(end).t };
  if (range.startT <= range.endT) {
    return range;
  }
  throw new TrackFileError('damaged', `invalid edit range: start=${start}, end=${end}`);
}

function addEdit(edits: DayEdits, elementName: string, attributes: XmlAttributes): void {
  if (elementName === 'trim') {
    edits.trim = parseTimeRange(attributes);
  } else if (elementName === 'included') {
    edits.includedRanges.push(parseTimeRange(attributes));
  } else if (elementName === 'excluded') {
    edits.excludedRanges.push(parseTimeRange(attributes));
  }
}

class GpxVisitor implements XmlVisitor {
  readonly track: ParsedTrack = { points: [], name: null, segmentNames: [], exportedDay: null };
  readonly routePoints: ParsedPoint[] = [];
  private trackName: string | null = null;
  private point: ParsedPoint | null = null;

  openElement(name: string, parentName: string | undefined, attributes: XmlAttributes): void {
    if (this.point !== null) {
      if (name === 'receiver') {
        this.point.accuracyM = parseDecimal(attributes.accuracyM);
        this.point.speedMs = parseDecimal(attributes.speedMs);
      }
    } else if (parentName === undefined && name !== 'gpx') {
      throw new TrackFileError('unsupported_format', `the XML root is <${name}>, not <gpx>`);
    } else if (name === 'trkpt' || name === 'rtept') {
      this.point = {
        t: NaN,
        lat: parseDecimal(attributes.lat),
        lon: parseDecimal(attributes.lon),
        altM: NaN,
        accuracyM: NaN,
        speedMs: NaN,
        segmentIndex: this.track.segmentNames.length,
        utcOffsetMin: NaN,
      };
    } else if (name === 'skiDay') {
      this.track.exportedDay = {
        utcOffsetMin: parseDecimal(attributes.utcOffsetMin),
        edits: { trim: null, includedRanges: [], excludedRanges: [] },
      };
    } else if (parentName === 'skiDay' && this.track.exportedDay !== null) {
      addEdit(this.track.exportedDay.edits, name, attributes);
    }
  }

  closeElement(name: string, parentName: string | undefined, text: string): void {
    if (this.point !== null) {
      this.closePointElement(this.point, name, parentName, text);
    } else if (name === 'name' && (parentName === 'trk' || parentName === 'rte')) {
      this.trackName = text;
    } else if (name === 'name' && (parentName === 'metadata' || parentName === 'gpx')) {
      this.track.name = text;
    } else if (name === 'trkseg') {
      this.track.segmentNames.push(this.trackName);
    } else if (name === 'trk' || name === 'rte') {
      this.track.segmentNames.push(this.trackName);
      this.trackName = null;
    }
  }

  private closePointElement(
    point: ParsedPoint,
    name: string,
    parentName: string | undefined,
    text: string,
  ): void {
    const isStandardField = parentName === 'trkpt' || parentName === 'rtept';
    if (name === 'ele' && isStandardField) {
      point.altM = parseDecimal(text);
    } else if (name === 'time' && isStandardField) {
      const { t, utcOffsetMin } = parseDateTime(text);
      point.t = t;
      // A UTC time says nothing about the local time.
      point.utcOffsetMin = utcOffsetMin === 0 ? NaN : utcOffsetMin;
    } else if (name === 'speed' && (isStandardField || parentName === 'TrackPointExtension')) {
      // GPX 1.0 and Garmin's extension define m/s. The unit of other extensions is unknown.
      point.speedMs = parseDecimal(text);
    } else if (name === 'trkpt' || name === 'rtept') {
      const points = name === 'trkpt' ? this.track.points : this.routePoints;
      points.push(point);
      checkPointCount(points.length, MAX_GPX_POINT_COUNT);
      this.point = null;
    }
  }
}

/** Parses GPX 1.0 or 1.1. Route points count only in a file without track points. */
export function parseGpx(content: Uint8Array): ParsedTrack {
  if (content.length === 0) {
    throw new TrackFileError('no_points', 'the file is empty');
  }
  if (!ROOT_TAG_PATTERN.test(strFromU8(content.subarray(0, ROOT_TAG_SEARCH_BYTES), true))) {
    throw new TrackFileError(
      'unsupported_format',
      'the content is not UTF-8 GPX, .slopes or .skiz',
    );
  }
  checkByteCount(content.length);
  const visitor = new GpxVisitor();
  walkXml(content, visitor);
  const { track, routePoints } = visitor;
  return track.points.length > 0 ? track : { ...track, points: routePoints };
}
