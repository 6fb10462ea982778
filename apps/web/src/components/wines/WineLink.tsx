import type { Named } from "@wrs/schemas/admin/collection";
import type { FamilyRow } from "@wrs/schemas/admin/wines";
import Link from "next/link";
import type { ReactElement } from "react";
import { Detailed } from "@/components/ui/card";
import { dotted } from "@/lib/format";

export function winePath(id: string): string {
  return `/wines/detail?id=${id}`;
}

export function WineLink({ id, title }: Named): ReactElement {
  return (
    <Link href={winePath(id)} className="link">
      {title}
    </Link>
  );
}

export function describeFamily({ sample, style, grape, region, country }: FamilyRow): string {
  return dotted(sample && "Sample", style, grape, region, country);
}

export function FamilyLink({ family }: { family: FamilyRow }): ReactElement {
  return (
    <Detailed detail={describeFamily(family)}>
      <WineLink id={family.id} title={family.title} />
    </Detailed>
  );
}
