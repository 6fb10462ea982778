"use client";

import { printedDigits } from "@wrs/rules/barcode/gtin";
import {
  rejectSubmissionEndpoint,
  submissionQueueEndpoint,
  submissionStateSchema,
  type QueuedSubmission,
} from "@wrs/schemas/submission";
import type { ReactElement, ReactNode } from "react";
import { ConfirmButton } from "@/components/Confirm";
import { ConsolePage } from "@/components/ConsolePage";
import { optionsOf } from "@/components/form/fields";
import { ApproveButtons, nameOf } from "@/components/submissions/ApproveButtons";
import { PagedTable } from "@/components/table/PagedTable";
import { useTableQuery } from "@/components/table/use-table-query";
import { Detailed } from "@/components/ui/card";
import { WineLink } from "@/components/wines/WineLink";
import { useChange } from "@/hooks/use-api";
import { dotted, formatInstant, inFull } from "@/lib/format";

function photoCell({ photoUrl }: QueuedSubmission): ReactNode {
  if (!photoUrl) return null;
  return (
    <a href={photoUrl} target="_blank" rel="noreferrer">
      <img src={photoUrl} alt="The submitted label" className="size-20 rounded-md object-cover" />
    </a>
  );
}

function barcodeCell({ barcode, barcodeUsedBy: [carrier] }: QueuedSubmission): ReactNode {
  const warning = carrier && (
    <span className="text-caution">Already on {inFull(nameOf(carrier))}</span>
  );
  return barcode && <Detailed detail={warning}>{printedDigits(barcode)}</Detailed>;
}

export default function SubmissionsPage(): ReactElement {
  const table = useTableQuery({
    endpoint: submissionQueueEndpoint,
    filters: [{ name: "state", label: "State", options: optionsOf(submissionStateSchema.options) }],
  });
  const reject = useChange(rejectSubmissionEndpoint, "Rejected");
  return (
    <ConsolePage
      title="Submissions"
      description="Wines, labels and barcodes that shoppers sent. Approve one by linking it to a wine or creating one."
    >
      <PagedTable
        table={table}
        empty="No submissions here."
        columns={[
          {
            header: "Sent as",
            cell: (sent) => (
              <Detailed detail={dotted(nameOf(sent).detail, formatInstant(sent.createdAt))}>
                {sent.name}
              </Detailed>
            ),
          },
          { header: "Photo", cell: photoCell },
          { header: "Barcode", cell: barcodeCell },
          {
            header: "Wine",
            cell: ({ wine }) => wine && <WineLink wine={nameOf(wine)} />,
          },
        ]}
        actions={(submission) =>
          submission.state === "pending" && (
            <>
              <ApproveButtons submission={submission} />
              <ConfirmButton
                question="Reject this submission?"
                consequence="Its photo is deleted. This can't be undone."
                answer="Reject"
                onConfirm={() => reject.mutate({ params: { id: submission.id } })}
              />
            </>
          )
        }
      />
    </ConsolePage>
  );
}
