export interface LatLon {
  lat: number;
  lon: number;
}

/** GeoJSON order. */
export type Coordinate = [lon: number, lat: number];

export type Coordinate3d = [lon: number, lat: number, elevationM: number];

export type BoundingBox = [west: number, south: number, east: number, north: number];
