import { checkPlainLanguage } from "@wrs/rules/plain-words/check";
import type { ReactElement } from "react";
import { Callout } from "@/components/ui/callout";

const MOST_SHOWN = 6;

export function PlainCheck({ text }: { text: string }): ReactElement | null {
  if (!text.trim()) return null;
  const messages = [...new Set(checkPlainLanguage(text).map(({ message }) => message))];
  if (messages.length === 0) return <Callout tone="good">This is in plain words.</Callout>;
  return (
    <Callout tone="caution">
      <p className="font-medium">Not plain enough to publish</p>
      <ul className="list-disc space-y-1 pl-4">
        {messages.slice(0, MOST_SHOWN).map((message) => (
          <li key={message}>{message}</li>
        ))}
      </ul>
      {messages.length > MOST_SHOWN && <p>And {messages.length - MOST_SHOWN} more.</p>}
    </Callout>
  );
}
