"use client";

import { QueryClientProvider } from "@tanstack/react-query";
import { AUTH_PREFIX, signInSchema } from "@wrs/schemas/account";
import { NuqsAdapter } from "nuqs/adapters/next/app";
import { useState, useSyncExternalStore, type ReactElement, type ReactNode } from "react";
import { Toaster } from "sonner";
import type { FormField } from "@/components/form/fields";
import { FormDialog } from "@/components/form/FormDialog";
import { queryClient } from "@/lib/api";
import { storedToken, watchToken } from "@/lib/session";
import { signInAsEditor } from "@/lib/sign-in";
import { Workspace } from "./Workspace";

const CREDENTIALS: FormField[] = [
  { name: "email", label: "Email", kind: "email" },
  {
    name: "password",
    label: "Password",
    kind: "password",
    advice: () => (
      <a href={`${AUTH_PREFIX}/forgot`} target="_blank" className="link text-xs">
        Forgot it?
      </a>
    ),
  },
];

export function Shell({ children }: { children: ReactNode }): ReactElement {
  const token = useSyncExternalStore(watchToken, storedToken, () => undefined);
  // The page stays under the sign-in dialog when a session ends, so no form is lost.
  const [entered, setEntered] = useState(false);
  if (token && !entered) setEntered(true);

  return (
    <QueryClientProvider client={queryClient}>
      <NuqsAdapter>
        {entered ? (
          <Workspace>{children}</Workspace>
        ) : (
          token === null && <div className="h-dvh bg-brand" />
        )}
      </NuqsAdapter>
      {token === null && (
        <FormDialog
          shape="small"
          title="Editor's console"
          description={
            entered
              ? "Your session has ended. Sign in again; what you typed is still here."
              : "Sign in to Wine Review Scanner with an editor's account."
          }
          fields={CREDENTIALS}
          schema={signInSchema}
          send={signInAsEditor}
          submitLabel="Sign in"
          done={null}
        />
      )}
      {/* A tall dialog has its buttons at the bottom. */}
      <Toaster theme="system" position="top-center" />
    </QueryClientProvider>
  );
}
