import { MAX_SUGGESTIONS } from "@wrs/schemas/scan";
import { MAX_SEARCH_LENGTH, searchEndpoint } from "@wrs/schemas/search";
import type { WineSummary } from "@wrs/schemas/wine";
import { useDebounce } from "use-debounce";
import { useEndpoint } from "./use-endpoint";
import { useProvince } from "./use-province";

const FEWEST_LETTERS = 3;

interface WineMatches {
  /** False until there is enough to search for. */
  searching: boolean;
  wines: WineSummary[] | undefined;
  failure: string | undefined;
}

/** The few listed wines with a name like the one being typed. */
export function useWineMatches(typed: string): WineMatches {
  const [q] = useDebounce(typed.trim().slice(0, MAX_SEARCH_LENGTH), 300);
  const searching = q.length >= FEWEST_LETTERS;
  const { data, error } = useEndpoint(
    searchEndpoint,
    { query: { q, province: useProvince(), sort: "match" } },
    { enabled: searching, placeholderData: (last) => last },
  );
  const wines = searching ? data?.items.slice(0, MAX_SUGGESTIONS) : undefined;
  return { searching, wines, failure: error?.failure.message };
}
