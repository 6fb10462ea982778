import type { Span } from "@wrs/schemas/review";
import type { Statement } from "../vocabulary/statements";
import type { Trait } from "../vocabulary/traits";

/** Something that a review says of its wine. */
export type Claim = Trait | Statement;

export interface Evidence {
  /** The words that say it. */
  spans: Span[];
  /** As in "a bit thin". */
  softened: boolean;
}

/** In the order of first mention. */
export type Claims = Map<Claim, Evidence>;

const MOST_SPANS = 2;

export function addSpan(spans: Span[], span: Span): void {
  if (spans.length < MOST_SPANS && spans.at(-1)?.[0] !== span[0]) spans.push(span);
}

export function addClaim(claims: Claims, claim: Claim, span: Span, softened = false): void {
  const known = claims.get(claim);
  if (known) addSpan(known.spans, span);
  else claims.set(claim, { spans: [span], softened });
}
