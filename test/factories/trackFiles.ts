import { strToU8, zipSync } from 'fflate';

import { MS_PER_SECOND } from '@core/time/constants';
import { NO_EDITS } from '@core/track/edits';
import type { TrackPoint } from '@core/track/types';
import { roundTrackPoint } from '@core/trackFile/trackCodec';
import { TrackFileError } from '@core/trackFile/trackFileError';
import type { TrackFileDay } from '@core/trackFile/types';

import { buildDescent, buildTrack, TRACK_ORIGIN } from './tracks';

export function buildTrackFileDay({
  points = buildTrack([buildDescent()]),
  ...overrides
}: Partial<TrackFileDay> = {}): TrackFileDay {
  return {
    points: points.map(roundTrackPoint),
    name: 'Powder day',
    utcOffsetMin: 60,
    edits: NO_EDITS,
    ...overrides,
  };
}

export function buildGpxDocument(body: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">
${body}
</gpx>
`;
}

export function buildGpxSegment(points: readonly TrackPoint[]): string {
  const elements = points.map(({ t, lat, lon, altM }) => {
    const elevation = altM === null ? '' : `<ele>${altM}</ele>`;
    return `<trkpt lat="${lat}" lon="${lon}">${elevation}<time>${new Date(t).toISOString()}</time></trkpt>`;
  });
  return `<trkseg>\n${elements.join('\n')}\n</trkseg>`;
}

/** `name` is XML, not text. */
export function buildGpxTrack(points: readonly TrackPoint[], name = 'Powder day'): string {
  return `<trk><name>${name}</name>${buildGpxSegment(points)}</trk>`;
}

/** GPX as other apps write it: UTC times, and no speed or accuracy. */
export function buildGpxFile(points: readonly TrackPoint[], name?: string): Uint8Array {
  return strToU8(buildGpxDocument(buildGpxTrack(points, name)));
}

/** A GPX file with one point at `TRACK_ORIGIN` for each string of child elements. */
export function buildGpxFileFromPointXml(...pointChildren: string[]): Uint8Array {
  const elements = pointChildren.map(
    (children) => `<trkpt lat="${TRACK_ORIGIN.lat}" lon="${TRACK_ORIGIN.lon}">${children}</trkpt>`,
  );
  return strToU8(buildGpxDocument(`<trk><trkseg>${elements.join('')}</trkseg></trk>`));
}

function formatCommonColumns({ t, lat, lon, altM, speedMs }: TrackPoint): string {
  return [t / MS_PER_SECOND, lat, lon, altM ?? 0, -1, speedMs ?? -1].join(',');
}

export function buildSlopesEntries(points: readonly TrackPoint[], { timeZoneOffset = 1 } = {}) {
  const rows = points.map((point) => `${formatCommonColumns(point)},99,${point.accuracyM ?? -1}\n`);
  return {
    'RawGPS.csv': strToU8(rows.join('')),
    'Metadata.xml': strToU8(
      `<Activity locationName="Krvavec" timeZoneOffset="${timeZoneOffset}"><actions/></Activity>`,
    ),
  };
}

export function buildSlopesFile(points: readonly TrackPoint[]): Uint8Array {
  return zipSync(buildSlopesEntries(points));
}

export function buildSkizFile(points: readonly TrackPoint[]): Uint8Array {
  const rows = points.map((point) => `${formatCommonColumns(point)},${point.accuracyM ?? -1},99\n`);
  return zipSync({
    'Nodes.csv': strToU8(rows.join('')),
    'Track.xml': strToU8('<track name="Day 1" description="Krvavec" tz="+02:00"/>'),
  });
}

/** Returns the code of the `TrackFileError` that `operation` throws, or null when it succeeds. */
export function getRefusalCode(operation: () => unknown) {
  try {
    operation();
    return null;
  } catch (error) {
    if (error instanceof TrackFileError) {
      return error.code;
    }
    throw error;
  }
}
