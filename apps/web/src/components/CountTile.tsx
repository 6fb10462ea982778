import type { ReactElement } from "react";
import { cn } from "@/lib/cn";

export function CountTile({
  label,
  count,
}: {
  label: string;
  count: string | number;
}): ReactElement {
  return (
    <div className="p-4">
      <p
        className={cn(
          "font-display text-3xl font-semibold tabular-nums",
          count ? "text-primary" : "text-muted-foreground",
        )}
      >
        {count.toLocaleString("en-CA")}
      </p>
      <p className="text-muted-foreground">{label}</p>
    </div>
  );
}
