import type { UseQueryResult } from "@tanstack/react-query";
import { CloudAlert, Inbox, LoaderCircle, type LucideIcon } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { cn } from "@/lib/cn";
import { Button } from "./ui/button";

export function CentredMessage({
  icon: Icon = Inbox,
  children,
}: {
  icon?: LucideIcon;
  children: ReactNode;
}): ReactElement {
  return (
    <div
      role="status"
      className="flex flex-col items-center gap-2 px-4 py-8 text-center text-muted-foreground"
    >
      <Icon className={cn("size-6", Icon === LoaderCircle && "motion-safe:animate-spin")} />
      {children}
    </div>
  );
}

/** A failed reload keeps the earlier answer on show, so that a form opened from it stays. */
export function Answered<T>({
  query,
  children,
}: {
  query: UseQueryResult<T>;
  children: (answer: T) => ReactNode;
}): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <CentredMessage icon={LoaderCircle}>Loading…</CentredMessage>;
  return (
    <CentredMessage icon={CloudAlert}>
      {query.error.message}
      <Button variant="outline" onClick={() => query.refetch()}>
        Try again
      </Button>
    </CentredMessage>
  );
}
