import { keepPreviousData } from "@tanstack/react-query";
import type { Named } from "@wrs/schemas/admin/collection";
import { storeChoicesEndpoint } from "@wrs/schemas/admin/stores";
import { wineChoicesEndpoint } from "@wrs/schemas/admin/wines";
import { useState, type ReactElement } from "react";
import { useDebounce } from "use-debounce";
import { Answered, CentredMessage } from "@/components/Answered";
import { Button } from "@/components/ui/button";
import { Input } from "@/components/ui/input";
import { useRead } from "@/hooks/use-api";
import { TYPING_PAUSE_MS } from "@/lib/api";
import { inFull } from "@/lib/format";
import type { ControlProps, FormField } from "./fields";

const SOURCES = {
  wine: { endpoint: wineChoicesEndpoint, prompt: "Search by name, producer or barcode" },
  store: { endpoint: storeChoicesEndpoint, prompt: "Search by retailer, name or number" },
};

type Props = ControlProps<Named | null> & { of: keyof typeof SOURCES; firstSearch?: string };

/** Chooses one of too many for a menu, by searching on the server. */
export function Picker({
  of,
  firstSearch = "",
  value,
  onChange,
  ...labelling
}: Props): ReactElement {
  const { endpoint, prompt } = SOURCES[of];
  const [typed, setTyped] = useState(value ? "" : firstSearch);
  const [q] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const searching = Boolean(q && typed);
  const matches = useRead(
    endpoint,
    { query: { q } },
    { enabled: searching, placeholderData: keepPreviousData },
  );

  function pick(choice: Named | null): void {
    setTyped("");
    onChange(choice);
    document.getElementById(labelling.id)?.focus();
  }

  return (
    <div className="space-y-1">
      <div className="flex items-center gap-1">
        <Input
          {...labelling}
          className="read-only:border-transparent read-only:bg-muted read-only:font-medium read-only:selection:bg-transparent"
          autoComplete="off"
          placeholder={prompt}
          maxLength={200}
          readOnly={value !== null}
          value={value?.title ?? typed}
          onChange={({ target }) => setTyped(target.value)}
          onKeyDown={(event) => event.key === "Enter" && !value && event.preventDefault()}
        />
        {value && (
          <Button variant="ghost" className="disabled:hidden" onClick={() => pick(null)}>
            Change
          </Button>
        )}
      </div>
      {value && <p className="text-muted-foreground">{value.detail}</p>}
      {searching && (
        <div
          role="group"
          aria-label="Matches"
          className="max-h-56 overflow-y-auto rounded-md border p-1"
        >
          <Answered query={matches}>
            {({ items }) =>
              items.length === 0 ? (
                <CentredMessage>No {of} matches that.</CentredMessage>
              ) : (
                items.map((choice) => (
                  <Button
                    key={choice.id}
                    variant="ghost"
                    className="h-auto w-full justify-start py-1.5 text-left whitespace-normal -outline-offset-2"
                    onClick={() => pick(choice)}
                  >
                    {inFull(choice)}
                  </Button>
                ))
              )
            }
          </Answered>
        </div>
      )}
    </div>
  );
}

export const WINE_FIELD: FormField = {
  name: "wineId",
  from: "wine",
  label: "Wine",
  kind: "named",
  control: (props: ControlProps<Named | null>) => <Picker of="wine" {...props} />,
};
