/** Slopes and Ski Tracks both store a day as a ZIP with a CSV table of points and XML metadata. */
import { strFromU8 } from 'fflate';

import { MS_PER_SECOND } from '@core/time/constants';

import { checkPointCount } from './limits';
import { parseDecimal, parseUtcOffsetMin } from './parseValues';
import { TrackFileError } from './trackFileError';
import type { ParsedPoint, ParsedTrack } from './types';
import { decodeXmlText, walkXml, type XmlAttributes } from './walkXml';

/** Unix seconds, latitude, longitude, altitude, course, speed and two accuracies. */
const COLUMN_COUNT = 8;

interface CsvTrackFormat {
  pointsFileName: string;
  metadataFileName: string;
  horizontalAccuracyIndex: number;
  getName(metadata: XmlAttributes): string | undefined;
  getUtcOffsetMin(metadata: XmlAttributes): number;
}

const SLOPES_FORMAT: CsvTrackFormat = {
  // GPS.csv is smoothed and can be shifted in altitude.
  pointsFileName: 'RawGPS.csv',
  metadataFileName: 'Metadata.xml',
  horizontalAccuracyIndex: 7,
  getName: (metadata) => metadata.locationName,
  getUtcOffsetMin: (metadata) => parseDecimal(metadata.timeZoneOffset) * 60,
};

const SKI_TRACKS_FORMAT: CsvTrackFormat = {
  pointsFileName: 'Nodes.csv',
  metadataFileName: 'Track.xml',
  horizontalAccuracyIndex: 6,
  getName: (metadata) => metadata.name || metadata.description,
  getUtcOffsetMin: (metadata) => parseUtcOffsetMin(metadata.tz),
};

export const CSV_TRACK_FORMATS = [SLOPES_FORMAT, SKI_TRACKS_FORMAT];

function readRootAttributes(content: Uint8Array): XmlAttributes {
  let rootAttributes: XmlAttributes = {};
  walkXml(content, {
    openElement(_name, parentName, attributes) {
      if (parentName === undefined) {
        rootAttributes = attributes;
      }
    },
  });
  return rootAttributes;
}

export function parseCsvTrack(
  format: CsvTrackFormat,
  pointsContent: Uint8Array,
  metadataContent: Uint8Array | null,
): ParsedTrack {
  const metadata = metadataContent === null ? {} : readRootAttributes(metadataContent);
  const utcOffsetMin = format.getUtcOffsetMin(metadata);
  const points: ParsedPoint[] = [];
  for (const row of strFromU8(pointsContent).matchAll(/\S.*/g)) {
    const cells = row[0].split(',', COLUMN_COUNT);
    if (cells.length < COLUMN_COUNT) {
      throw new TrackFileError(
        'damaged',
        `row ${points.length + 1} of ${format.pointsFileName} has ${cells.length} of ${COLUMN_COUNT} comma-separated columns`,
      );
    }
    points.push({
      t: Math.round(parseDecimal(cells[0]) * MS_PER_SECOND),
      lat: parseDecimal(cells[1]),
      lon: parseDecimal(cells[2]),
      altM: parseDecimal(cells[3]),
      accuracyM: parseDecimal(cells[format.horizontalAccuracyIndex]),
      speedMs: parseDecimal(cells[5]),
      segmentIndex: 0,
      utcOffsetMin,
    });
    checkPointCount(points.length);
  }
  const name = decodeXmlText(format.getName(metadata) ?? '');
  return { points, name, segmentNames: [], exportedDay: null };
}
