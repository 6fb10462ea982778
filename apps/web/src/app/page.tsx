"use client";

import { attentionEndpoint, type Attention } from "@wrs/schemas/admin/attention";
import Link from "next/link";
import type { ReactElement } from "react";
import { Answered } from "@/components/Answered";
import { CoverageTable } from "@/components/attention/Coverage";
import { cappedCount, Gaps } from "@/components/attention/Gaps";
import { ConsolePage } from "@/components/ConsolePage";
import { CountTile } from "@/components/CountTile";
import { Card } from "@/components/ui/card";
import { useRead } from "@/hooks/use-api";

const QUEUES: [count: keyof Attention["waiting"], label: string, path: string][] = [
  ["submissions", "Pending submissions", "/submissions"],
  ["drafts", "Draft reviews", "/reviews?state=draft"],
  ["duplicates", "Likely duplicates", "/duplicates"],
  ["reportedJoins", "Joins that shoppers doubt", "/duplicates"],
  ["reportedPairs", "Pairs that shoppers doubt", "/duplicates?rank=reports"],
  ["heldPrices", "Held prices", "/imports"],
  ["newWines", "New wines from feeds", "/feeds"],
  ["failedFeeds", "Failed feeds", "/feeds"],
];

export default function AttentionPage(): ReactElement {
  return (
    <ConsolePage
      title="Needs attention"
      description="What waits for an editor, and what shoppers look for that we lack."
    >
      <Answered query={useRead(attentionEndpoint, {})}>
        {(attention) => (
          <>
            <div className="grid grid-cols-2 gap-3 md:grid-cols-4">
              {QUEUES.map(([name, label, path]) => (
                <Link key={name} href={path} className="rounded-xl">
                  <Card className="h-full hover:border-primary">
                    <CountTile label={label} count={cappedCount(attention.waiting[name])} />
                  </Card>
                </Link>
              ))}
            </div>
            <CoverageTable />
            <Gaps {...attention} />
          </>
        )}
      </Answered>
    </ConsolePage>
  );
}
