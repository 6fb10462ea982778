import type { Metadata } from "next";
import localFont from "next/font/local";
import type { ReactElement, ReactNode } from "react";
import { Shell } from "@/components/shell/Shell";
import "./globals.css";

const fraunces = localFont({
  src: "../../node_modules/@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf",
  weight: "600",
  variable: "--font-fraunces",
});

export const metadata: Metadata = { title: "Editor's console · Wine Review Scanner" };

export default function ConsoleLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <html lang="en-CA" className={fraunces.variable}>
      <body>
        <Shell>{children}</Shell>
      </body>
    </html>
  );
}
