import fc from "fast-check";
import { expect, test } from "vitest";
import { boundsAround, formatKm, greatCircleKm } from "./distance";

test("a quarter of the way round the earth is 10,008 km, along the equator or to a pole", () => {
  expect(greatCircleKm({ lat: 0, lng: -90 }, { lat: 0, lng: 0 })).toBeCloseTo(10_007.56, 1);
  expect(greatCircleKm({ lat: 0, lng: -90 }, { lat: 90, lng: 17 })).toBeCloseTo(10_007.56, 1);
});

test("the bounds hold every point within the distance", () => {
  const between = (min, max) =>
    fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);
  fc.assert(
    fc.property(
      between(-90, 90),
      between(-180, 180),
      between(-1, 1),
      between(-4, 4),
      (lat, lng, up, across) => {
        const point = { lat: lat + up, lng: ((lng + across + 540) % 360) - 180 };
        fc.pre(Math.abs(point.lat) <= 90 && greatCircleKm({ lat, lng }, point) <= 100);
        const { south, north, west, east } = boundsAround({ lat, lng }, 100);
        return south <= point.lat && point.lat <= north && west <= point.lng && point.lng <= east;
      },
    ),
    { seed: 7, numRuns: 1000 },
  );
});

test("short distances keep a decimal", () => {
  expect([0.44, 12.5, 1234].map(formatKm)).toEqual(["0.4 km", "13 km", "1,234 km"]);
});
