import { normaliseCode } from "./normalise";

/** One symbol that a decoder found in a frame. */
export interface Sighting {
  text: string;
  format: string;
  /** Its longer side, in any unit. The largest is the one being aimed at. */
  size: number;
}

/** What to send to `GET /scan`. */
export interface ScannedCode {
  code: string;
  format?: string;
}

export type ScanHint = "aim" | "distance" | "light" | "photo" | "unrelated_qr" | "repeat";

export interface ScanSession {
  /** Set by the frame that settles a code. Frames are then ignored until `resume`. */
  accepted: ScannedCode | null;
  hint: ScanHint;
  candidate: { gtin: string; framesNeeded: number; seenAt: number } | null;
  /** The code last looked up, which must leave the view before it can be read again. */
  previous: { gtin: string; seenAt: number | null } | null;
  aimingSince: number | null;
  qrSeenAt: number;
}

export type ScanEvent =
  | { type: "frame"; at: number; sightings: Sighting[] }
  | { type: "looked_up"; gtin: string }
  | { type: "resume" };

const AGREEMENT_MS = 2000;
const OUT_OF_VIEW_MS = 3000;
const HINT_MS = 4000;
const HINTS_IN_TURN: ScanHint[] = ["aim", "distance", "light"];

export const NEW_SCAN_SESSION: ScanSession = {
  accepted: null,
  hint: "aim",
  candidate: null,
  previous: null,
  aimingSince: null,
  qrSeenAt: -Infinity,
};

function seeFrame(session: ScanSession, at: number, sightings: Sighting[]): ScanSession {
  const readings = [...sightings]
    .sort((a, b) => b.size - a.size)
    .map(({ text, format }) => ({ text, format, ...normaliseCode(text, format) }));
  const aimedAt = readings.find((reading) => reading.ok);
  const seesQr = readings.some((reading) => !reading.ok && reading.problem === "unrelated_qr");
  const qrSeenAt = seesQr ? at : session.qrSeenAt;

  const lastSeenAt =
    aimedAt?.gtin === session.previous?.gtin ? at : (session.previous?.seenAt ?? at);
  const previous =
    session.previous && at - lastSeenAt < OUT_OF_VIEW_MS
      ? { gtin: session.previous.gtin, seenAt: lastSeenAt }
      : null;
  if (aimedAt && aimedAt.gtin === previous?.gtin)
    return { ...NEW_SCAN_SESSION, previous, hint: "repeat" };

  const aimingSince = session.aimingSince ?? at;
  const waited = HINTS_IN_TURN[Math.floor((at - aimingSince) / HINT_MS)] ?? "photo";
  // One missed frame must not make a hint flicker.
  const stillRepeating = previous && session.hint === "repeat";
  const hint = at - qrSeenAt < AGREEMENT_MS ? "unrelated_qr" : stillRepeating ? "repeat" : waited;
  const rival =
    session.candidate && at - session.candidate.seenAt <= AGREEMENT_MS ? session.candidate : null;
  const next = { accepted: null, hint, candidate: rival, previous, aimingSince, qrSeenAt };
  if (!aimedAt) return next;

  const { gtin, text, format } = aimedAt;
  // Short symbols are the ones misread most, and a rival shows that this view is being misread.
  const doubtful = rival !== null || /8|upc.?e/i.test(format);
  const framesNeeded = (rival?.gtin === gtin ? rival.framesNeeded : doubtful ? 3 : 2) - 1;
  return framesNeeded > 0
    ? { ...next, candidate: { gtin, framesNeeded, seenAt: at } }
    : { ...NEW_SCAN_SESSION, accepted: { code: text, format }, previous: { gtin, seenAt: at } };
}

/** The scanner's rules, for the phone's camera and the browser's alike. Times are in milliseconds. */
export function advanceScan(session: ScanSession, event: ScanEvent): ScanSession {
  switch (event.type) {
    case "frame":
      return session.accepted ? session : seeFrame(session, event.at, event.sightings);
    case "looked_up":
      return { ...session, previous: { gtin: event.gtin, seenAt: null } };
    case "resume":
      // Time spent away doesn't count as the bottle having left the view.
      return {
        ...NEW_SCAN_SESSION,
        previous: session.previous && { ...session.previous, seenAt: null },
      };
  }
}
