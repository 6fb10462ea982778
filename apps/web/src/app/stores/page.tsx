"use client";

import { storeCollection } from "@wrs/schemas/admin/stores";
import type { ReactElement } from "react";
import { ConsolePage } from "@/components/ConsolePage";
import { isSaved, type FormField } from "@/components/form/fields";
import { CollectionTable } from "@/components/table/CollectionTable";
import { Detailed } from "@/components/ui/card";
import { useRetailers } from "@/hooks/use-retailers";
import { dotted } from "@/lib/format";

const FIELDS: FormField[] = [
  {
    name: "code",
    label: "Store number",
    hint: "As in its stock files.",
    half: true,
    lockedIf: isSaved,
  },
  { name: "name", label: "Name" },
  { name: "address", label: "Address", half: true },
  { name: "postalCode", label: "Postal code", half: true },
  { name: "lat", label: "Latitude", kind: "signedNumber", hint: "Such as 43.6426.", half: true },
  { name: "lng", label: "Longitude", kind: "signedNumber", hint: "Such as -79.3871.", half: true },
];

export default function StoresPage(): ReactElement {
  const retailers = useRetailers();
  return (
    <ConsolePage
      title="Stores"
      description="Where each retailer's shops are, for stock and the nearest store."
    >
      <CollectionTable
        collection={storeCollection}
        search="Search by name, number or address"
        filters={[retailers.filter]}
        form={{ fields: [retailers.field, ...FIELDS] }}
        defaults={({ retailer }) => ({ retailer })}
        deleting="Its stock counts go with it. This can't be undone."
        empty="No stores here. Add one, or import a file of them."
        columns={[
          {
            header: "Store",
            sort: "name",
            cell: ({ name, address, postalCode }) => (
              <Detailed detail={dotted(address, postalCode)}>{name}</Detailed>
            ),
          },
          { header: "Retailer", sort: "retailer", cell: ({ retailerName }) => retailerName },
          { header: "Number", sort: "code", cell: ({ code }) => code },
        ]}
      />
    </ConsolePage>
  );
}
