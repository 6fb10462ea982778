import { gtinSchema } from "@wrs/schemas/fields";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { LinkRow } from "@/components/common/LinkRow";
import { Section } from "@/components/common/Section";
import { joinFacts } from "@/lib/wine-words";
import { usePhoneState } from "@/store/store";

export function UnsentDrafts(): ReactElement | null {
  const router = useRouter();
  const drafts = Object.entries(usePhoneState((state) => state.submissionDrafts));
  if (drafts.length === 0) return null;
  return (
    <Section title="Not submitted yet" flush>
      {drafts.reverse().map(([key, { name, barcode = "", photoId = "" }]) => (
        <LinkRow
          key={key}
          icon="pencil-outline"
          title={name || "No name yet"}
          detail={joinFacts(barcode, photoId && "Photo of the label")}
          onPress={() =>
            router.push({
              pathname: "/submit",
              params: gtinSchema.safeParse(key).success ? { gtin: key } : { draft: key },
            })
          }
        />
      ))}
    </Section>
  );
}
