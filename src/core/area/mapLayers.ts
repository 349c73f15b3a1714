/** The only font stack for which the server has glyphs. */
export const LABEL_FONT_STACK = 'AtkinsonHyperlegibleNext-Bold';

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
