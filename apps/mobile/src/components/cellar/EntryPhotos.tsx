import { MAX_ENTRY_PHOTOS, type CellarEntry } from "@wrs/schemas/cellar";
import { useState, type ComponentProps, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { PhotoButtons } from "@/components/common/PhotoButtons";
import { Section } from "@/components/common/Section";
import { Sheet } from "@/components/common/Sheet";
import { saveEntry, saveEntryPhoto } from "@/lib/edits";
import { selectOwnEdits } from "@/store/holdings-selectors";
import { editsDiscarded } from "@/store/outbox";
import { usePhoneDispatch, usePhoneState } from "@/store/store";
import { layout } from "@/styles/layout";
import { RADIUS } from "@/styles/tokens";
import { EntryPhoto } from "./EntryPhoto";

const PHOTO_EDGE = 1600;

/** Photos are saved as soon as they are added or removed. */
export function EntryPhotos({ entry }: { entry: CellarEntry }): ReactElement {
  const dispatch = usePhoneDispatch();
  const edits = usePhoneState(selectOwnEdits);
  const [opened, setOpened] = useState<string>();
  const { photoKeys } = entry;

  const photoOf = (key: string): Omit<ComponentProps<typeof EntryPhoto>, "style"> => ({
    entryId: entry.id,
    photoKey: key,
    queued: edits.some(({ id }) => id === key),
    alt: `Photo ${photoKeys.indexOf(key) + 1}`,
  });
  function remove(key: string): void {
    setOpened(undefined);
    dispatch(editsDiscarded([key]));
    // Also for a queued photo, which may be on its way already.
    void saveEntry(entry, { removePhoto: key });
  }

  return (
    <Section title={`Photos (${photoKeys.length} of ${MAX_ENTRY_PHOTOS})`}>
      {photoKeys.length > 0 && (
        <View style={layout.wrap}>
          {photoKeys.map((key) => (
            <TouchableRipple
              key={key}
              role="button"
              aria-label={photoOf(key).alt}
              onPress={() => setOpened(key)}
            >
              <EntryPhoto {...photoOf(key)} style={styles.small} />
            </TouchableRipple>
          ))}
        </View>
      )}
      {photoKeys.length < MAX_ENTRY_PHOTOS && (
        <PhotoButtons longEdge={PHOTO_EDGE} onPhoto={(uri) => saveEntryPhoto(entry, uri)} />
      )}
      {opened && photoKeys.includes(opened) && (
        <Sheet open title="Photo" onClose={() => setOpened(undefined)}>
          <EntryPhoto {...photoOf(opened)} contentFit="contain" style={styles.large} />
          <ActionButton mode="outlined" icon="delete-outline" onPress={() => remove(opened)}>
            Remove photo
          </ActionButton>
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  small: { width: 100, height: 100, borderRadius: RADIUS.small },
  large: { aspectRatio: 0.85, borderRadius: RADIUS.card },
});
