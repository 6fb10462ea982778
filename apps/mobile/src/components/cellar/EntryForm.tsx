import {
  draftEdit,
  EMPTY_DRAFT,
  shownValues,
  unseenNote,
  withStep,
  withTyped,
  type EntryDraft,
} from "@wrs/rules/cellar/entry-draft";
import { dayOfLocalDate } from "@wrs/rules/cellar/picked-day";
import type { CellarEntry } from "@wrs/schemas/cellar";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { HelperText } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { ConfirmPrompt } from "@/components/common/ConfirmPrompt";
import { LeavePrompt } from "@/components/common/LeavePrompt";
import { Section } from "@/components/common/Section";
import { Tag } from "@/components/common/Tag";
import { shieldTaps } from "@/components/common/TapShield";
import { WineRow } from "@/components/wine/WineRow";
import { useGoBack } from "@/hooks/use-go-back";
import { saveEntry, sendEdits } from "@/lib/edits";
import { rowWine } from "@/lib/kept-wine-row";
import { layout } from "@/styles/layout";
import { SPACE } from "@/styles/tokens";
import { EntryFields } from "./EntryFields";
import { EntryPhotos } from "./EntryPhotos";

type Stage = "editing" | "confirming" | "saving" | "saved" | "deleted";

export function EntryForm({ entry }: { entry: CellarEntry }): ReactElement {
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [stage, setStage] = useState<Stage>("editing");
  const [attempted, setAttempted] = useState(false);
  const { edit, errors } = draftEdit(draft, entry, dayOfLocalDate(new Date()));
  const unsaved = !edit || Object.keys(edit).length > 0;

  function revise(change: (before: EntryDraft) => EntryDraft): void {
    setStage("editing");
    setDraft(change);
  }
  async function save(): Promise<void> {
    setAttempted(true);
    if (!edit || stage === "saving") return;
    setStage("saving");
    // The entry shows the edit from the moment it is queued.
    setDraft(EMPTY_DRAFT);
    const sent = await (unsaved ? saveEntry(entry, edit) : sendEdits());
    setStage(sent ? "saved" : "editing");
  }

  const goBack = useGoBack("/cellar");
  const leave = useEffectEvent(() => {
    shieldTaps();
    goBack();
  });
  const leaving = useIsFocused() && (stage === "deleted" || (stage === "saved" && !unsaved));
  useEffect(() => void (leaving && leave()), [leaving]);

  return (
    <>
      <ScrollView contentContainerStyle={layout.page} keyboardShouldPersistTaps="handled">
        <Section flush>
          <WineRow wine={rowWine(entry.wine, entry)}>
            {entry.wine.removed && <Tag tone="caution">No longer in the catalogue</Tag>}
          </WineRow>
        </Section>
        <EntryFields
          values={shownValues(draft, entry)}
          errors={attempted ? errors : undefined}
          onChange={(change) => revise((before) => withTyped(before, entry, change))}
          onStep={(quantity) => revise((before) => withStep(before, entry, quantity))}
          asksYear={entry.wine.vintage === null || entry.bottleYear !== null}
        />
        <EntryPhotos entry={entry} />
        <ActionButton mode="text" icon="delete-outline" onPress={() => setStage("confirming")}>
          Delete entry
        </ActionButton>
      </ScrollView>
      <View style={[layout.page, styles.footer]}>
        {attempted && errors && (
          <HelperText type="error">Check the fields marked above.</HelperText>
        )}
        <ActionButton loading={stage === "saving"} onPress={() => void save()}>
          Save
        </ActionButton>
      </View>
      <LeavePrompt unsaved={unsaved && stage !== "deleted"} />
      <ConfirmPrompt
        open={stage === "confirming"}
        title="Delete this entry?"
        message="Its notes and photos go with it. To keep them, set the quantity to 0 instead."
        action="Delete"
        onConfirm={() => {
          void saveEntry(entry, { deleted: true, ...unseenNote(draft, entry) });
          setStage("deleted");
        }}
        onClose={() => setStage("editing")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 0, paddingVertical: SPACE.sm, gap: 0 },
});
