import { groups } from 'd3-array';
import { strToU8 } from 'fflate';

import { NO_EDITS } from '@core/track/edits';
import type { TimeRange, TrackPoint } from '@core/track/types';

import { roundTrackPoint } from './trackCodec';
import type { TrackFileDay } from './types';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const FIRNLINE_NAMESPACE = 'urn:firnline:gpx:1';

/** XML 1.0 cannot represent these characters, not even as references. */
const FORBIDDEN_CHARACTER_PATTERN = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function escapeText(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTER_PATTERN, '')
    .replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatTime(t: number): string {
  return new Date(t).toISOString();
}

function formatRange(elementName: string, { startT, endT }: TimeRange): string {
  return `<firnline:${elementName} start="${formatTime(startT)}" end="${formatTime(endT)}"/>`;
}

function formatDayExtension({ utcOffsetMin, edits }: TrackFileDay): string {
  const { trim, includedRanges, excludedRanges } = edits ?? NO_EDITS;
  return [
    `<firnline:skiDay utcOffsetMin="${utcOffsetMin}">`,
    ...(trim === null ? [] : [formatRange('trim', trim)]),
    ...includedRanges.map((range) => formatRange('included', range)),
    ...excludedRanges.map((range) => formatRange('excluded', range)),
    '</firnline:skiDay>',
  ].join('\n');
}

function formatPoint(point: TrackPoint): string {
  const { t, lat, lon, altM, accuracyM, speedMs } = roundTrackPoint(point);
  const elevation = altM === null ? '' : `<ele>${altM}</ele>`;
  const accuracy = accuracyM === null ? '' : ` accuracyM="${accuracyM}"`;
  const speed = speedMs === null ? '' : ` speedMs="${speedMs}"`;
  const extensions =
    accuracy || speed ? `<extensions><firnline:receiver${accuracy}${speed}/></extensions>` : '';
  return `<trkpt lat="${lat}" lon="${lon}">${elevation}<time>${formatTime(t)}</time>${extensions}</trkpt>`;
}

/** Writes GPX 1.1. Firnline's extension carries what else the analysis needs for equal totals. */
export function writeGpx(day: TrackFileDay): Uint8Array {
  const segments = groups(day.points, (point) => point.segmentIndex);
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="Firnline" xmlns="${GPX_NAMESPACE}" xmlns:firnline="${FIRNLINE_NAMESPACE}">`,
    '<trk>',
    ...(day.name === null ? [] : [`<name>${escapeText(day.name)}</name>`]),
    '<type>AlpineSki</type>',
    `<extensions>\n${formatDayExtension(day)}\n</extensions>`,
    ...segments.map(([, points]) => `<trkseg>\n${points.map(formatPoint).join('\n')}\n</trkseg>`),
    '</trk>',
    '</gpx>\n',
  ];
  return strToU8(lines.join('\n'));
}
