import { reportMismatchEndpoint, type Mismatch } from "@wrs/schemas/likeness";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/common/ActionButton";
import { Muted } from "@/components/common/Muted";
import { Sheet } from "@/components/common/Sheet";
import { useEndpointAction } from "@/hooks/use-endpoint";
import { showDone } from "@/lib/toasts";
import { SPACE } from "@/styles/tokens";

interface Props {
  wineId: string;
  mismatch: Mismatch;
  /** What the doubted price, review or wine is called. */
  name: string;
}

function Report({ wineId, mismatch, name }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const report = useEndpointAction(reportMismatchEndpoint, {
    onDone() {
      setAsking(false);
      showDone("Thank you. Our editors will take a look.");
    },
  });
  return (
    <>
      <ActionButton
        compact
        mode="text"
        style={styles.button}
        disabled={report.isSuccess}
        accessibilityLabel={`${report.isSuccess ? "Reported" : "Not this wine"}: ${name}`}
        onPress={() => setAsking(true)}
      >
        {report.isSuccess ? "Reported" : "Not this wine"}
      </ActionButton>
      <Sheet title="Not this wine?" open={asking} onClose={() => setAsking(false)}>
        <Muted variant="bodyLarge">
          We matched “{name}” to your wine. If it is another wine, our editors would like to know.
        </Muted>
        <ActionButton
          loading={report.isPending}
          disabled={report.isPending}
          onPress={() => report.mutate({ params: { id: wineId }, body: mismatch })}
        >
          Tell the editors
        </ActionButton>
        <ActionButton mode="text" onPress={() => setAsking(false)}>
          Cancel
        </ActionButton>
      </Sheet>
    </>
  );
}

/** Starts afresh when the year or the province changes what is doubted. */
export function NotThisWine(props: Props): ReactElement {
  return <Report key={JSON.stringify(props.mismatch)} {...props} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", marginHorizontal: -SPACE.sm },
});
