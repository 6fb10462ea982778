import type { Named } from "@wrs/schemas/admin/collection";
import type { FamilyRow } from "@wrs/schemas/admin/wines";
import Link from "next/link";
import type { ReactElement } from "react";
import { Detailed } from "@/components/ui/card";
import { dotted } from "@/lib/format";

export function winePath(id: string): string {
  return `/wines/detail?id=${id}`;
}

/** `more` joins the quiet line under the name. */
export function WineLink({ wine, more }: { wine: Named; more?: string }): ReactElement {
  return (
    <Detailed detail={dotted(wine.detail, more)}>
      <Link href={winePath(wine.id)} className="link">
        {wine.title}
      </Link>
    </Detailed>
  );
}

export function nameFamily({ id, title, sample, style, grape, region, country }: FamilyRow): Named {
  return { id, title, detail: dotted(sample && "Sample", style, grape, region, country) };
}
