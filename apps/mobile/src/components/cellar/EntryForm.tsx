import { useForm, useStore } from "@tanstack/react-form";
import { changedFields, entryFormSchema, entryFormValues } from "@wrs/rules/cellar/entries";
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
import { WineRow } from "@/components/wine/WineRow";
import { useGoBack } from "@/hooks/use-go-back";
import { saveEntry, sendEdits } from "@/lib/edits";
import { rowWine } from "@/lib/kept-wine-row";
import { layout } from "@/styles/layout";
import { SPACE } from "@/styles/tokens";
import { EntryFields } from "./EntryFields";
import { EntryPhotos } from "./EntryPhotos";

export function EntryForm({ entry }: { entry: CellarEntry }): ReactElement {
  // The entry as the user has seen it. A sync may change `entry` under the open form.
  const [seen, setSeen] = useState(entry);
  const [stage, setStage] = useState<"editing" | "confirming" | "saved" | "deleted">("editing");
  const form = useForm({
    defaultValues: entryFormValues(seen),
    async onSubmit({ value }) {
      const { data: fields } = entryFormSchema.safeParse(value);
      if (!fields) return;
      const changes = changedFields(seen, fields);
      setSeen({ ...seen, ...fields });
      const sent = Object.keys(changes).length > 0 ? saveEntry(seen, changes) : sendEdits();
      if (await sent) setStage("saved");
    },
  });
  const { values, isSubmitting, submissionAttempts } = useStore(form.store, (state) => state);
  const { data: fields, error } = entryFormSchema.safeParse(values);
  const issues = (submissionAttempts > 0 && error?.issues) || [];
  const unsaved = !fields || Object.keys(changedFields(seen, fields)).length > 0;

  const goBack = useEffectEvent(useGoBack("/cellar"));
  const leaving = useIsFocused() && (stage === "deleted" || (stage === "saved" && !unsaved));
  useEffect(() => void (leaving && goBack()), [leaving]);

  return (
    <>
      <ScrollView contentContainerStyle={layout.page} keyboardShouldPersistTaps="handled">
        <Section flush>
          <WineRow wine={rowWine(entry.wine, entry)}>
            {entry.wine.removed && <Tag tone="caution">No longer in the catalogue</Tag>}
          </WineRow>
        </Section>
        <EntryFields
          values={values}
          errorOf={(name) => issues.find(({ path }) => path[0] === name)?.message}
          onChange={(name, value) => {
            setStage("editing");
            form.setFieldValue(name, value);
          }}
          asksYear={entry.wine.vintage === null || entry.bottleYear !== null}
        />
        <EntryPhotos entry={entry} />
        <ActionButton mode="text" icon="delete-outline" onPress={() => setStage("confirming")}>
          Delete entry
        </ActionButton>
      </ScrollView>
      <View style={[layout.page, styles.footer]}>
        {issues.length > 0 && <HelperText type="error">Check the fields marked above.</HelperText>}
        <ActionButton loading={isSubmitting} onPress={() => void form.handleSubmit()}>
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
          void saveEntry(seen, { deleted: true });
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
