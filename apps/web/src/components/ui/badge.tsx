import type { ReactNode } from "react";
import { cn } from "@/lib/cn";

export const TONES = {
  plain: "bg-muted text-muted-foreground",
  good: "bg-good/10 text-good",
  caution: "bg-caution/10 text-caution",
  danger: "bg-danger/10 text-danger",
};
export type Tone = keyof typeof TONES;

export function Badge({ tone = "plain", children }: { tone?: Tone; children: ReactNode }) {
  return (
    <span className={cn("inline-block rounded-md px-1.5 py-0.5 text-xs font-medium", TONES[tone])}>
      {children}
    </span>
  );
}
