import type { ComponentProps, ReactNode } from "react";
import { cn } from "@/lib/cn";

export function Card({ className, ...props }: ComponentProps<"div">) {
  return <div className={cn("rounded-xl border bg-card shadow-xs", className)} {...props} />;
}

export function Section({
  title,
  action,
  className,
  children,
}: {
  title: string;
  className?: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <section aria-label={title} className={cn("min-w-0 space-y-2", className)}>
      <div className="flex min-h-8 flex-wrap items-center justify-between gap-2">
        <h2 className="text-base font-semibold">{title}</h2>
        {action}
      </div>
      {children}
    </section>
  );
}

/** A line with a quieter one under it. */
export function Detailed({ children, detail }: { children: ReactNode; detail: ReactNode }) {
  return (
    <div className="min-w-0">
      <div>{children}</div>
      <div className="line-clamp-2 text-xs font-normal text-muted-foreground">{detail}</div>
    </div>
  );
}
