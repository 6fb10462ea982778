import type { FailureError } from "@wrs/api-client/outcome";
import type { EndpointInput } from "@wrs/schemas/endpoint";
import type { Province } from "@wrs/schemas/province";
import { wineEndpoint, type Wine } from "@wrs/schemas/wine";
import { useEffect, useMemo, useState } from "react";
import { copyFor, forgetWine, keepWine, readViewedWine } from "@/lib/viewed-wines";
import { queryClient } from "@/lib/query-client";
import { endpointKey, useEndpoint } from "./use-endpoint";
import { useProvince } from "./use-province";

interface WineQuery {
  data: Wine | undefined;
  /** With `data`, it means that the phone's copy is showing. */
  error: FailureError | null;
  refetch: () => unknown;
  /** False when the phone's copy was priced for another bottle or province, so its prices are withheld. */
  priceKnown: boolean;
}

function wineInput(
  id: string,
  province: Province,
  gtin?: string,
): EndpointInput<typeof wineEndpoint> {
  return { params: { id }, query: { province, gtin } };
}

/** Lets a scan's answer open Wine Detail with no second request. */
export function primeWine(wine: Wine, province: Province, gtin: string): void {
  queryClient.setQueryData(endpointKey(wineEndpoint, wineInput(wine.id, province, gtin)), wine);
  keepWine({ wine, province, gtin, keptAt: Date.now() });
}

/**
 * A wine priced for the user's province, from the last 200 viewed until the server answers.
 * The server isn't asked while the phone has a copy younger than `trustCopyMs`.
 */
export function useWine(id: string, gtin?: string, trustCopyMs = 0): WineQuery {
  const province = useProvince();
  const copy = useMemo(() => {
    const kept = readViewedWine(id);
    return kept && copyFor(kept, province, gtin);
  }, [gtin, id, province]);
  const [openedAt] = useState(Date.now);
  const trusted = Math.abs(openedAt - (copy?.pricedAt ?? 0)) < trustCopyMs;
  const { data, dataUpdatedAt, error, refetch } = useEndpoint(
    wineEndpoint,
    wineInput(id, province, gtin),
    { enabled: !trusted },
  );
  const removed = error?.failure.code === "not_found";

  useEffect(() => {
    if (removed) forgetWine(id);
    else if (data) keepWine({ wine: data, province, gtin, keptAt: dataUpdatedAt });
  }, [data, dataUpdatedAt, gtin, id, province, removed]);

  if (removed || data || !copy)
    return { data: removed ? undefined : data, error, refetch, priceKnown: true };
  const priceKnown = copy.pricedAt !== null;
  // A copy without its price is better than nothing, but not than a moment's wait.
  return { data: priceKnown || error ? copy.wine : undefined, error, refetch, priceKnown };
}
