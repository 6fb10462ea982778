import { MAX_SEARCH_LENGTH, regionsEndpoint } from "@wrs/schemas/search";
import type { ReactElement } from "react";
import { useDebounce } from "use-debounce";
import { Choices } from "@/components/common/Choices";
import { Sideways } from "@/components/common/Sideways";
import { TextEntry } from "@/components/common/TextEntry";
import { useEndpoint } from "@/hooks/use-endpoint";

interface Props {
  value: string;
  onChange: (region: string) => void;
}

/** A field for a place, over the names of places that have wines. */
export function RegionEntry({ value, onChange }: Props): ReactElement {
  const [q] = useDebounce(value.trim(), 150);
  const { data } = useEndpoint(
    regionsEndpoint,
    { query: { q } },
    { placeholderData: (last) => last },
  );
  const options = data?.items.map(({ name, within }) => ({
    value: name,
    label: within ? `${name}, ${within}` : name,
  }));
  return (
    <>
      <TextEntry
        label="Region or country"
        value={value}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={onChange}
      />
      {options?.[0] && (
        <Sideways keyboardShouldPersistTaps="handled">
          <Choices label="Suggested places" options={options} value={value} onChange={onChange} />
        </Sideways>
      )}
    </>
  );
}
