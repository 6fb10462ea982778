import { COLOUR_VARIABLES } from "@wrs/rules/look/colour-variables";
import type { Metadata } from "next";
import type { ReactElement, ReactNode } from "react";
import { Shell } from "@/components/shell/Shell";
import "@fontsource/fraunces/latin-600.css";
import "@fontsource/inter/latin-400.css";
import "@fontsource/inter/latin-500.css";
import "@fontsource/inter/latin-600.css";
import "./globals.css";

export const metadata: Metadata = { title: "Editor's console · Wine Review Scanner" };

export default function ConsoleLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <html lang="en-CA">
      <head>
        <style>{COLOUR_VARIABLES}</style>
      </head>
      <body>
        <Shell>{children}</Shell>
      </body>
    </html>
  );
}
