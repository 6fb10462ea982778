import { saveFeedEndpoint, type Feed } from "@wrs/schemas/feeds";
import { RETAILER_KINDS } from "@wrs/schemas/import-mapping";
import type { ReactElement } from "react";
import { isSaved, optionsOf } from "@/components/form/fields";
import { FormButton } from "@/components/form/FormButton";
import { useRetailers } from "@/hooks/use-retailers";
import { callApi } from "@/lib/api";

const feedDraftSchema = saveFeedEndpoint.body.extend(saveFeedEndpoint.params.shape);

/** Changes a feed, or adds one when none is given. */
export function FeedButton({ feed }: { feed?: Feed }): ReactElement {
  const retailers = useRetailers();
  return (
    <FormButton
      title={feed ? "Edit feed" : "Add feed"}
      {...(feed && { label: "Edit", variant: "ghost" })}
      description="It is read with the columns saved by this retailer's last import."
      fields={[
        retailers.field,
        {
          name: "kind",
          label: "It holds",
          options: optionsOf(RETAILER_KINDS),
          half: true,
          lockedIf: isSaved,
        },
        {
          name: "url",
          label: "Address of the file",
          hint: "A password or key in it is hidden once saved.",
        },
        {
          name: "everyMinutes",
          label: "Minutes between fetches",
          kind: "number",
          hint: "1440 is daily.",
          half: true,
        },
        { name: "complete", label: "What the file leaves out is no longer sold", kind: "check" },
      ]}
      record={feed ?? { everyMinutes: 1440 }}
      schema={feedDraftSchema}
      send={({ retailer, kind, ...fields }, version) =>
        callApi(saveFeedEndpoint, {
          params: { retailer, kind },
          body: { ...fields, version: feed && version },
        })
      }
    />
  );
}
