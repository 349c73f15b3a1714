/** Prints the totals of each day in the given track files as one JSON line. */
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import type { MapFeature } from '@core/area/types';
import { getSeason } from '@core/season/season';
import { analyzeTrack } from '@core/track/analyzeTrack';
import { getDayDate } from '@core/trackFile/getDayDate';
import { listTrackFileEntries } from '@core/trackFile/readTrackFile';
import type { TrackFileDay } from '@core/trackFile/types';

const USAGE = 'Usage: npm run --silent analyze:tracks -- [--features AREA.geojson] FILE...';

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function readFeatures(featuresPath: string): MapFeature[] {
  const { features } = JSON.parse(readFileSync(featuresPath, 'utf8'));
  if (!Array.isArray(features)) {
    throw new Error(`--features=${featuresPath} is not a GeoJSON FeatureCollection`);
  }
  return features;
}

/** Exits with status 2 when an argument is invalid. */
function parseArguments(): { filePaths: string[]; features: MapFeature[] } {
  try {
    const { values, positionals } = parseArgs({
      options: { features: { type: 'string' } },
      allowPositionals: true,
    });
    if (positionals.length === 0) {
      throw new Error('At least one FILE is required');
    }
    const features = values.features === undefined ? [] : readFeatures(values.features);
    return { filePaths: positionals, features };
  } catch (error) {
    console.error(`${getErrorMessage(error)}\n${USAGE}`);
    return process.exit(2);
  }
}

function printDay(file: string, day: TrackFileDay, features: MapFeature[]): void {
  const analysis = analyzeTrack(day.points, { features, edits: day.edits ?? undefined });
  const localDate = getDayDate(day);
  const line = {
    file,
    localDate,
    season: getSeason(localDate),
    runCount: analysis.runCount,
    lapCount: analysis.lapCount,
    verticalM: analysis.verticalM,
    runVerticalM: analysis.runVerticalM,
    distanceM: analysis.distanceM,
    runDistanceM: analysis.runDistanceM,
    movingSec: analysis.movingSec,
    maxSpeedKmh: analysis.maxSpeedKmh,
  };
  console.log(JSON.stringify(line));
}

/** Prints an error of `operation` as the line of `file`, so that the other files are still read. */
function reportFailure(file: string, operation: () => void): void {
  try {
    operation();
  } catch (error) {
    console.log(JSON.stringify({ file, error: getErrorMessage(error) }));
    process.exitCode = 1;
  }
}

function printFile(filePath: string, features: MapFeature[]): void {
  for (const entry of listTrackFileEntries(readFileSync(filePath))) {
    const file = entry.path === null ? filePath : `${filePath}/${entry.path}`;
    reportFailure(file, () => entry.readDays().forEach((day) => printDay(file, day, features)));
  }
}

const { filePaths, features } = parseArguments();
for (const filePath of filePaths) {
  reportFailure(filePath, () => printFile(filePath, features));
}
