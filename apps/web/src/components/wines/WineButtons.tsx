import { familyCollection, linkBarcodeEndpoint } from "@wrs/schemas/admin/wines";
import { useRouter } from "next/navigation";
import type { ReactElement } from "react";
import type { FormField } from "@/components/form/fields";
import { FormButton } from "@/components/form/FormButton";
import type { ButtonProps } from "@/components/ui/button";
import { callApi } from "@/lib/api";
import {
  BARCODE_FIELD,
  BOTTLE_FIELDS,
  FAMILY_FIELDS,
  SHARE_LABEL,
  YEAR_FIELDS,
} from "./wine-fields";
import { winePath } from "./WineLink";

interface Props extends Pick<ButtonProps, "variant"> {
  barcode?: string;
}

export function AddWineButton({ barcode, variant }: Props): ReactElement {
  const router = useRouter();
  return (
    <FormButton
      title="Add wine"
      variant={variant}
      fields={[...FAMILY_FIELDS, ...YEAR_FIELDS, BARCODE_FIELD]}
      record={{ barcode }}
      schema={familyCollection.add.body}
      send={(body) => callApi(familyCollection.add, { body })}
      onSaved={({ id }) => router.push(winePath(id))}
    />
  );
}

export function LinkBarcodeButton({
  title,
  wineField,
  barcode,
  variant,
}: Props & { title: string; wineField: FormField }): ReactElement {
  return (
    <FormButton
      {...{ title, variant }}
      fields={[wineField, ...BOTTLE_FIELDS, { name: "share", label: SHARE_LABEL, kind: "check" }]}
      record={{ barcode, pack: 1 }}
      schema={linkBarcodeEndpoint.body}
      send={(body) => callApi(linkBarcodeEndpoint, { body })}
    />
  );
}
