import type { Named } from "@wrs/schemas/admin/collection";
import { stockCollection } from "@wrs/schemas/admin/stores";
import type { ReactElement } from "react";
import { isSaved, type ControlProps, type FormField } from "@/components/form/fields";
import { Picker, WINE_FIELD } from "@/components/form/Picker";
import { CollectionTable } from "@/components/table/CollectionTable";
import { Detailed } from "@/components/ui/card";
import { dotted, formatInstant } from "@/lib/format";
import { familyScope, type FamilyScoped } from "./family-scope";
import { WineLink } from "./WineLink";

const FIELDS: FormField[] = [
  { ...WINE_FIELD, lockedIf: isSaved },
  {
    name: "storeId",
    from: "store",
    label: "Store",
    kind: "named",
    lockedIf: isSaved,
    control: (props: ControlProps<Named | null>) => <Picker of="store" {...props} />,
  },
  { name: "quantity", label: "Bottles", kind: "number", hint: "0 means sold out.", half: true },
];

export function StockTable({ family }: FamilyScoped): ReactElement {
  return (
    <CollectionTable
      collection={stockCollection}
      {...familyScope(family, "Search by wine or barcode")}
      form={{ fields: FIELDS }}
      defaults={() => ({ wine: family?.vintages[0] })}
      deleting="The store's stock of this wine becomes unknown, which is not the same as sold out."
      empty="No stock counts. Add one, or import a stock file."
      columns={[
        { header: "Wine", sort: "wine", cell: ({ wine }) => <WineLink wine={wine} /> },
        {
          header: "Store",
          sort: "store",
          cell: ({ store, sku }) => (
            <Detailed detail={dotted(store.detail, sku && `SKU ${sku}`)}>{store.title}</Detailed>
          ),
        },
        { header: "Bottles", sort: "quantity", numeric: true, cell: ({ quantity }) => quantity },
        { header: "Counted", sort: "seen", cell: ({ updatedAt }) => formatInstant(updatedAt) },
      ]}
    />
  );
}
