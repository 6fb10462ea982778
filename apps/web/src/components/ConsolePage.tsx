import type { ReactElement, ReactNode } from "react";

interface Props {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function ConsolePage({ title, description, actions, children }: Props): ReactElement {
  return (
    <div className="mx-auto max-w-6xl space-y-6">
      <div className="flex flex-wrap items-start justify-between gap-3">
        <div className="min-w-0 space-y-1 wrap-anywhere">
          <h1 className="font-display text-2xl font-semibold md:text-3xl">{title}</h1>
          <p className="max-w-2xl text-muted-foreground">{description}</p>
        </div>
        <div className="flex flex-wrap gap-2 empty:hidden">{actions}</div>
      </div>
      {children}
    </div>
  );
}
