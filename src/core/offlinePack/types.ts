import type { Difficulty, SkiArea } from '@core/area/types';
import type { Coordinate } from '@core/geo/types';

export type PackFailure = 'noConnection' | 'server' | 'storage';

/** `disabled`: the server has no tile layer, or forbids storing its tiles. */
type BaseMapStatus = 'available' | 'failed' | 'expired' | 'disabled';

export interface ThumbnailLine {
  isLift: boolean;
  difficulty: Difficulty | null;
  coordinates: Coordinate[];
}

export interface PackDirectory {
  name: string;
  /** No tile in the directory is older. */
  createdAt: number;
}

/** The result of a completed download. */
export interface PackContent {
  directory: PackDirectory;
  area: SkiArea;
  downloadedAt: number;
  overlaySizeBytes: number;
  tileSizeBytes: number;
  baseMapStatus: BaseMapStatus;
  maxZoom: number;
  hasGlyphs: boolean;
}

export interface PackDownload {
  directory: PackDirectory;
  failure: PackFailure | null;
}

/** The persisted state of a pack. During an update it has both `content` and `download`. */
export interface PackRecord {
  /** The latest version known from the server. */
  area: SkiArea;
  thumbnail: ThumbnailLine[];
  content: PackContent | null;
  download: PackDownload | null;
}

/** The local sources of the map view. */
export interface PackMapSource {
  tileUrlTemplate: string | null;
  minZoom: number;
  maxZoom: number;
  glyphsUrl: string | null;
}

interface InstalledPack {
  sizeBytes: number;
  downloadedAt: number;
  dataVersion: number;
  isStale: boolean;
  baseMapStatus: BaseMapStatus;
  mapSource: PackMapSource;
}

export interface OfflinePack {
  area: SkiArea;
  state: 'queued' | 'downloading' | 'ready' | 'failed';
  failure: PackFailure | null;
  /** Empty until the features are downloaded. */
  thumbnail: ThumbnailLine[];
  /** The usable version. It remains while an update is queued, downloading or failed. */
  installed: InstalledPack | null;
}
