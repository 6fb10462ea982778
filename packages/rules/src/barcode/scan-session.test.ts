import { expect, test } from "vitest";
import { advanceScan, NEW_SCAN_SESSION } from "./scan-session";

const A = "8997035001428";
const B = "720155095309";
const QR = "https://example.com/e-label";

/** Plays frames 100 ms apart, resuming after each code. A frame lists its symbols, largest first. */
function play(frames: (string | string[] | { away: number })[], format = "ean-13") {
  let session = NEW_SCAN_SESSION;
  let at = 0;
  const accepted: string[] = [];
  for (const frame of frames) {
    if (typeof frame === "object" && "away" in frame) {
      at += frame.away;
      session = advanceScan(session, { type: "resume" });
      continue;
    }
    const sightings = [frame].flat().map((text, place) => ({ text, format, size: -place }));
    session = advanceScan(session, {
      type: "frame",
      at: (at += 100),
      sightings: sightings.reverse(),
    });
    if (!session.accepted) continue;
    accepted.push(session.accepted.code);
    session = advanceScan(session, { type: "resume" });
  }
  return { accepted, hint: session.hint };
}
const blank = (count: number) => Array(count).fill([]);

test.each([
  ["one frame is not enough", [A], []],
  ["frames far apart don't agree", [A, ...blank(30), A], []],
  ["a missed frame doesn't matter", [A, [], A], [A]],
  ["thirty reads are one scan", Array(30).fill(A), [A]],
  ["a misread among good frames is dropped", [A, B, A, A, A], [A]],
  ["after going back, only a new bottle opens", [A, A, { away: 60_000 }, [], A, A, B, B], [A, B]],
  ["a bottle that left the view can be read again", [A, A, ...blank(40), A, A], [A, A]],
  ["a phantom short code is ignored", Array(5).fill("2123714"), []],
  ["the nearest of two bottles wins", Array(6).fill([B, A]), [B]],
  [
    "a QR code beside the barcode is no obstacle",
    [
      [QR, A],
      [QR, A],
    ],
    [A],
  ],
])("%s", (_, frames, accepted) => {
  expect(play(frames).accepted).toEqual(accepted);
});

test("a short symbol needs three frames", () => {
  expect(play(Array(2).fill("04252614"), "upc-e").accepted).toEqual([]);
  expect(play(Array(3).fill("04252614"), "upc-e").accepted).toEqual(["04252614"]);
});

test("hints follow what the camera sees, and for how long", () => {
  const hints = [blank(10), blank(50), blank(90), blank(130), [QR, []], [A, A, A, []]].map(
    (frames) => play(frames).hint,
  );
  expect(hints).toEqual(["aim", "distance", "light", "photo", "unrelated_qr", "repeat"]);
});
