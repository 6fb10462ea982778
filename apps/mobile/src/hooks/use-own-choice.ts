import { usePhoneState } from "@/store/store";

/** The id of the wine that the shopper chose for an unknown code, if they did. */
export function useOwnChoice(gtin = ""): string | null {
  return usePhoneState(({ ownChoices }) => ownChoices[gtin]?.wineId ?? null);
}
