/** The only font stack for which the server has glyphs. */
export const LABEL_FONT_STACK = 'AtkinsonHyperlegibleNext-Bold';

/** The ranges that contain glyphs. The server answers any other with a valid, empty range. */
export const GLYPH_RANGES = ['0-255', '256-511', '512-767', '7680-7935', '8192-8447'] as const;

export interface TileLayer {
  /** Contains `{z}`, `{x}` and `{y}`. */
  urlTemplate: string;
  maxZoom: number;
  attribution: string;
  attributionUrl: string | null;
  /** The provider's terms require this image over the map. */
  logoUrl: string | null;
}

/** A layer is null when the operator has not configured it. */
export interface MapLayers {
  standard: TileLayer | null;
  satellite: TileLayer | null;
  /** Contains `{fontstack}` and `{range}`. */
  glyphsUrl: string;
  /** 0 forbids storing tiles. */
  tileCacheMaxAgeDays: number;
}
