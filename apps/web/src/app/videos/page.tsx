"use client";

import { videoCollection } from "@wrs/schemas/admin/content";
import type { ReactElement } from "react";
import { ConsolePage } from "@/components/ConsolePage";
import type { FormField } from "@/components/form/fields";
import { CollectionTable } from "@/components/table/CollectionTable";
import { Detailed } from "@/components/ui/card";
import { dotted } from "@/lib/format";

const FIELDS: FormField[] = [
  { name: "title", label: "Title" },
  { name: "url", label: "Link" },
  { name: "durationSec", label: "Length in seconds", kind: "number", half: true },
];

export default function VideoLibraryPage(): ReactElement {
  return (
    <ConsolePage
      title="Videos"
      description="The app's video library. The newest also appear on Home."
    >
      <CollectionTable
        collection={videoCollection}
        search="Search by title"
        form={{ fields: FIELDS }}
        empty="No videos yet. Add one."
        columns={[
          {
            header: "Title",
            sort: "title",
            cell: ({ title, url, sample }) => (
              <Detailed detail={dotted(sample && "Sample", url)}>{title}</Detailed>
            ),
          },
          {
            header: "Seconds",
            sort: "durationSec",
            numeric: true,
            cell: ({ durationSec }) => durationSec,
          },
        ]}
      />
    </ConsolePage>
  );
}
