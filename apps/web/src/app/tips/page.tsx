"use client";

import { retailerCollection, saveTipsEndpoint } from "@wrs/schemas/admin/retailers";
import type { ReactElement } from "react";
import { ConsolePage } from "@/components/ConsolePage";
import type { FormField } from "@/components/form/fields";
import { FormButton } from "@/components/form/FormButton";
import { PagedTable } from "@/components/table/PagedTable";
import { useTableQuery } from "@/components/table/use-table-query";
import { Detailed } from "@/components/ui/card";
import { callApi } from "@/lib/api";

const TIPS: FormField = {
  name: "tipsMarkdown",
  label: "Tips",
  lines: 16,
  hint: "Markdown: ## for a heading, - for a list, **bold**. HTML is shown as text.",
};

export default function TipsPage(): ReactElement {
  const table = useTableQuery({ endpoint: retailerCollection.list, search: "Search by retailer" });
  return (
    <ConsolePage title="Buying tips" description="What shoppers read when they choose a retailer.">
      <PagedTable
        table={table}
        empty="No retailers."
        columns={[
          {
            header: "Retailer",
            cell: ({ name, province }) => <Detailed detail={province}>{name}</Detailed>,
          },
          {
            header: "Tips",
            cell: ({ tipsMarkdown }) => (
              <p className="line-clamp-2">
                {tipsMarkdown.replace(/^[-#]+|\*/gm, "") || "None yet"}
              </p>
            ),
          },
        ]}
        actions={(retailer) => (
          <FormButton
            variant="ghost"
            label="Edit"
            title={`Tips for ${retailer.name}`}
            fields={[TIPS]}
            record={retailer}
            schema={saveTipsEndpoint.body}
            send={(body, version) =>
              callApi(saveTipsEndpoint, { params: { id: retailer.id }, query: { version }, body })
            }
          />
        )}
      />
    </ConsolePage>
  );
}
