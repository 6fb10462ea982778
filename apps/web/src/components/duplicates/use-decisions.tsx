import { decideDuplicatesEndpoint, type Duplicate } from "@wrs/schemas/admin/duplicates";
import { useState, type ReactNode } from "react";
import { toast } from "sonner";
import { ConfirmDialog } from "@/components/Confirm";
import { useChange } from "@/hooks/use-api";

const DONE = { merge: "Merged", apart: "Kept apart", dismiss: "Dismissed" };
export type Decision = keyof typeof DONE;

interface Decisions {
  decide: (decision: Decision, pairs: Duplicate[]) => void;
  busy: boolean;
  /** The question before a merge across colours or countries. */
  warning: ReactNode;
}

export function useDecisions(): Decisions {
  const change = useChange(decideDuplicatesEndpoint);
  const [doubtful, setDoubtful] = useState<Duplicate[]>();

  function send(decision: Decision, chosen: Duplicate[]): void {
    const pairs = chosen.map(({ one, other, warning }) => ({
      oneId: one.id,
      otherId: other.id,
      confirmed: warning !== null,
    }));
    change.mutate(
      { body: { decision, pairs } },
      {
        onSuccess({ decided, skipped }) {
          if (decided > 0)
            toast.success(DONE[decision] + (decided > 1 ? `: ${decided} pairs` : ""));
          for (const reason of skipped) toast.warning(reason);
        },
      },
    );
  }

  const warnings = doubtful?.flatMap(({ one, other, warning }) =>
    warning ? `${one.title} and ${other.title}: ${warning}` : [],
  );
  return {
    decide(decision, pairs) {
      if (pairs.length === 0 || change.isPending) return;
      if (decision === "merge" && pairs.some(({ warning }) => warning)) setDoubtful(pairs);
      else send(decision, pairs);
    },
    busy: change.isPending,
    warning: doubtful && warnings && (
      <ConfirmDialog
        question="Merge across colours or countries?"
        consequence={warnings[0] + (warnings[1] ? ` And ${warnings.length - 1} more like it.` : "")}
        answer="Merge anyway"
        onConfirm={() => send("merge", doubtful)}
        onClose={() => setDoubtful(undefined)}
      />
    ),
  };
}
