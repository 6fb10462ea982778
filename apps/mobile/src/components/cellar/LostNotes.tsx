import type { CellarEntry } from "@wrs/schemas/cellar";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { saveEntry } from "@/lib/edits";
import { selectEntriesWithLostNotes } from "@/store/holdings-selectors";
import { usePhoneState } from "@/store/store";
import { layout } from "@/styles/layout";

function LostNote({ entry, note }: { entry: CellarEntry; note: string }): ReactElement {
  const { deleted, notes, wine } = entry;
  // The two notes change places, so that restoring one never loses the other.
  const restore = { notes: note, forgetNote: note, ...(notes !== note && { keepNote: notes }) };
  return (
    <Section title={deleted ? "A note from a deleted entry" : "A note that was replaced"}>
      <Text variant="titleSmall">{wine.name}</Text>
      <Text variant="bodyMedium">{note}</Text>
      {!deleted && notes !== "" && <Muted numberOfLines={3}>The entry now says: {notes}</Muted>}
      <View style={layout.wrap}>
        <ActionButton mode="outlined" onPress={() => void saveEntry(entry, restore)}>
          Restore note
        </ActionButton>
        <ActionButton
          mode="text"
          onPress={() => void saveEntry(entry, { forgetNote: note, deleted })}
        >
          Discard note
        </ActionButton>
      </View>
    </Section>
  );
}

/** The notes that lost to another device's later edit, one at a time. */
export function LostNotes(): ReactElement | null {
  const [entry] = usePhoneState(selectEntriesWithLostNotes);
  return entry?.lostNotes[0] ? <LostNote entry={entry} note={entry.lostNotes[0]} /> : null;
}
