/** The chosen track is stored apart from the dev settings, which are written on every tick. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { base64 } from '@scure/base';

import type { TrackPoint } from '@core/track/types';
import { readTrackFile } from '@core/trackFile/readTrackFile';
import { decodeTrack, encodeTrack } from '@core/trackFile/trackCodec';

const STORAGE_KEY = 'dev.replayFile';

/** Stores the first day in `content`. @throws TrackFileError */
export async function saveReplayFile(content: Uint8Array): Promise<void> {
  const points = readTrackFile(content)[0]?.points ?? [];
  await AsyncStorage.setItem(STORAGE_KEY, base64.encode(encodeTrack(points)));
}

/** The first point has `t` 0. Null if no file was chosen. */
export async function loadReplayFile(): Promise<TrackPoint[] | null> {
  const encodedTrack = await AsyncStorage.getItem(STORAGE_KEY);
  if (encodedTrack === null) {
    return null;
  }
  const points = decodeTrack(base64.decode(encodedTrack));
  const startT = points[0]?.t ?? 0;
  return points.map((point) => ({ ...point, t: point.t - startT }));
}
