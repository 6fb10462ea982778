import { isConnectionFailure } from "@wrs/api-client/outcome";
import type { Holdings } from "@wrs/rules/sync/holdings";
import { countOf } from "@wrs/rules/text";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/common/ActionButton";
import { Glyph } from "@/components/common/Glyph";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { useOnline } from "@/hooks/use-online";
import { useSync } from "@/hooks/use-sync";
import { sendEdits } from "@/lib/edits";
import { selectHoldings, selectOwnEdits } from "@/store/holdings-selectors";
import { editMarked, editsDiscarded, type OwnedEdit } from "@/store/outbox";
import { usePhoneDispatch, usePhoneState } from "@/store/store";
import { layout } from "@/styles/layout";

function describeEdit(edit: OwnedEdit, { entries, lists }: Holdings): string {
  if (edit.kind === "list") return `A change to ${lists[edit.listId]?.name ?? "a list"}`;
  const wine = edit.kind === "item" ? edit.body.wine : entries[edit.entryId]?.wine;
  return `${edit.kind === "photo" ? "A photo of" : "A change to"} ${wine?.name ?? "an entry"}`;
}

function RefusedEdit({ edit }: { edit: OwnedEdit }): ReactElement {
  const { id, refusal } = edit;
  const what = describeEdit(edit, usePhoneState(selectHoldings));
  const dispatch = usePhoneDispatch();
  const retry = (): void => {
    dispatch(editMarked({ id, refusal: undefined }));
    void sendEdits();
  };
  return (
    <Section>
      <Text variant="titleSmall">{what} is only on this device</Text>
      <Muted>{refusal}</Muted>
      <View style={layout.wrap}>
        <ActionButton mode="outlined" onPress={retry}>
          Try again
        </ActionButton>
        <ActionButton mode="text" onPress={() => dispatch(editsDiscarded([id]))}>
          Discard the change
        </ActionButton>
      </View>
    </Section>
  );
}

/** Says when the phone's copy may differ from the backend's. Nothing while all is well. */
export function SyncStatus(): ReactElement {
  const { data: failure } = useSync();
  const offline = !useOnline() || (failure && isConnectionFailure(failure));
  const edits = usePhoneState(selectOwnEdits);
  const refused = edits.find(({ refusal }) => refusal);
  const waiting = edits.filter(({ sent, refusal }) => !sent && !refusal).length;
  return (
    <>
      {(offline || failure) && (
        <View role="status" style={layout.row}>
          <Glyph name="cloud-off-outline" />
          <Muted style={layout.fill}>
            {offline ? "You're offline" : "Not synced yet"}
            {waiting > 0 && ` · ${countOf(waiting, "change")} waiting to be sent`}
          </Muted>
        </View>
      )}
      {refused && <RefusedEdit edit={refused} />}
    </>
  );
}
