import type { Position } from "@wrs/schemas/store";

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

export function greatCircleKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** A box that holds every point within a distance. Near a pole or the date line it spans all longitudes. */
export function boundsAround({ lat, lng }: Position, km: number): Bounds {
  const angle = km / EARTH_RADIUS_KM;
  const sideways = Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS)) / RADIANS;
  const bounded = Math.abs(lng) + sideways <= 180;
  return {
    south: lat - angle / RADIANS,
    north: lat + angle / RADIANS,
    west: bounded ? lng - sideways : -180,
    east: bounded ? lng + sideways : 180,
  };
}

export function formatKm(km: number): string {
  return `${km < 10 ? km.toFixed(1) : Math.round(km).toLocaleString("en-CA")} km`;
}
