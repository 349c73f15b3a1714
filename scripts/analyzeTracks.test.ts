import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { zipSync } from 'fflate';

import { analyzeTrack } from '@core/track/analyzeTrack';
import { buildGpxFile, buildSlopesFile, buildTrackFileDay } from '@test/factories/trackFiles';

import { PROJECT_DIRECTORY } from './environment';

const POINTS = buildTrackFileDay().points;
const INPUT_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'firnline-tracks-'));

afterAll(() => rmSync(INPUT_DIRECTORY, { recursive: true }));

function writeInputFile(name: string, content: Uint8Array | string) {
  const filePath = path.join(INPUT_DIRECTORY, name);
  writeFileSync(filePath, content);
  return filePath;
}

function runAnalyzeTracks(...commandArguments: string[]) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/analyzeTracks.ts', ...commandArguments],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );
  const lines = stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return { status, lines, stderr };
}

test("prints a file's date, season and totals", () => {
  const file = writeInputFile('day.slopes', buildSlopesFile(POINTS));
  const analysis = analyzeTrack(POINTS);

  const { status, lines } = runAnalyzeTracks(file);

  expect(status).toBe(0);
  expect(lines).toEqual([
    {
      file,
      localDate: '2025-01-15',
      season: '2024/25',
      runCount: 1,
      lapCount: 1,
      verticalM: analysis.verticalM,
      runVerticalM: analysis.runVerticalM,
      distanceM: analysis.distanceM,
      runDistanceM: analysis.runDistanceM,
      movingSec: analysis.movingSec,
      maxSpeedKmh: analysis.maxSpeedKmh,
    },
  ]);
});

test('reports refused and missing files, continues, and exits with status 1', () => {
  const refusedFile = writeInputFile('notes.gpx', 'notes');
  const missingFile = path.join(INPUT_DIRECTORY, 'missing.gpx');
  const validFile = writeInputFile('day.gpx', buildGpxFile(POINTS));

  expect(runAnalyzeTracks(refusedFile, missingFile, validFile)).toMatchObject({
    status: 1,
    lines: [
      { file: refusedFile, error: expect.stringContaining('unsupported_format') },
      { file: missingFile, error: expect.stringContaining('no such file') },
      { file: validFile, runCount: 1 },
    ],
  });
});

test('prints a line for each file of a ZIP', () => {
  const gpx = buildGpxFile(POINTS);
  const file = writeInputFile('days.zip', zipSync({ 'a.gpx': gpx.slice(0, 500), 'b.gpx': gpx }));

  expect(runAnalyzeTracks(file).lines).toMatchObject([
    { file: `${file}/a.gpx`, error: expect.stringContaining('damaged') },
    { file: `${file}/b.gpx`, runCount: 1 },
  ]);
});

test('exits with status 2 when --features is not a FeatureCollection', () => {
  const featuresFile = writeInputFile('area.geojson', '{}');

  expect(runAnalyzeTracks('--features', featuresFile, 'day.gpx')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('is not a GeoJSON FeatureCollection'),
  });
});
