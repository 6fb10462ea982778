import { mergeFamiliesEndpoint } from "@wrs/schemas/admin/duplicates";
import { familyCollection, type FamilySheet } from "@wrs/schemas/admin/wines";
import { useRouter } from "next/navigation";
import type { ReactElement } from "react";
import { ConfirmButton } from "@/components/Confirm";
import { FormButton } from "@/components/form/FormButton";
import { WINE_FIELD } from "@/components/form/Picker";
import { useChange } from "@/hooks/use-api";
import { callApi } from "@/lib/api";
import { DeletingNote } from "./DeletingNote";
import { FAMILY_FIELDS } from "./wine-fields";

const MERGE_EFFECT =
  "That wine keeps its name, and takes this one's reviews, prices, stock, barcodes and labels, and its place in shoppers' cellars, lists and likes. You can split them again on its page.";

export function FamilyActions({ family }: { family: FamilySheet }): ReactElement {
  const router = useRouter();
  const remove = useChange(familyCollection.remove, "Wine deleted");
  const params = { id: family.id };
  return (
    <>
      <ConfirmButton
        size="regular"
        question="Delete this wine?"
        consequence={<DeletingNote id={family.id} years="all" />}
        answer="Delete"
        onConfirm={() =>
          remove.mutate(
            { params, query: { version: family.version } },
            { onSuccess: () => router.replace("/wines") },
          )
        }
      />
      <FormButton
        variant="outline"
        label="Merge…"
        title={`Merge ${family.title} into another wine`}
        description={MERGE_EFFECT}
        fields={[
          { ...WINE_FIELD, name: "intoId", label: "The wine to keep" },
          {
            name: "confirmed",
            label: "Merge even if the colour or country differs",
            kind: "check",
          },
        ]}
        schema={mergeFamiliesEndpoint.body}
        send={(body) => callApi(mergeFamiliesEndpoint, { params, body })}
        submitLabel="Merge"
        done="Merged"
      />
      <FormButton
        title="Edit wine"
        fields={FAMILY_FIELDS}
        record={family}
        schema={familyCollection.save.body}
        send={(body, version) =>
          callApi(familyCollection.save, { params, query: { version }, body })
        }
      />
    </>
  );
}
