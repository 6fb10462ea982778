"use client";

import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import { retailerCollection } from "@wrs/schemas/admin/retailers";
import { PROVINCES } from "@wrs/schemas/province";
import Link from "next/link";
import type { ReactElement } from "react";
import { ConsolePage } from "@/components/ConsolePage";
import { isSaved, type FormField } from "@/components/form/fields";
import { CollectionTable } from "@/components/table/CollectionTable";
import { Button } from "@/components/ui/button";
import { Detailed } from "@/components/ui/card";

const FIELDS: FormField[] = [
  { name: "name", label: "Name" },
  {
    name: "slug",
    label: "Slug",
    hint: "Its name in commands, such as corner-wines.",
    half: true,
    lockedIf: isSaved,
  },
  {
    name: "province",
    label: "Province or territory",
    options: PROVINCES.map((code) => [code, PROVINCE_FACTS[code].name]),
    half: true,
    lockedIf: isSaved,
  },
];

export default function RetailersPage(): ReactElement {
  return (
    <ConsolePage
      title="Retailers"
      description="The provinces' boards and private shops, each with its own dated tax and deposit rules."
    >
      <CollectionTable
        collection={retailerCollection}
        search="Search by name"
        form={{ fields: FIELDS }}
        deleting="Its rules, tips and feeds go with it. This can't be undone."
        undeletable={({ board }) => board}
        empty="No retailers."
        columns={[
          {
            header: "Retailer",
            sort: "name",
            cell: ({ name, slug }) => <Detailed detail={slug}>{name}</Detailed>,
          },
          {
            header: "Province",
            sort: "province",
            cell: ({ province }) => PROVINCE_FACTS[province].name,
          },
          {
            header: "Kind",
            sort: "board",
            cell: ({ board, sample }) => (sample ? "Sample" : board ? "Board" : "Private"),
          },
        ]}
        actions={({ slug }) => (
          <Button asChild variant="ghost" size="small">
            <Link href={`/retailers/rules?retailer=${slug}`}>Tax and deposit</Link>
          </Button>
        )}
      />
    </ConsolePage>
  );
}
