import { formatDay } from "@wrs/rules/days";
import { interpretReview, readReview } from "@wrs/rules/plain-words/analyse";
import type { Findings } from "@wrs/rules/plain-words/reading/findings";
import { describeScore } from "@wrs/rules/plain-words/score";
import type { Named } from "@wrs/schemas/admin/collection";
import { scoreSchema } from "@wrs/schemas/review";
import type { ReactElement, ReactNode } from "react";
import type { Entries } from "@/components/form/fields";
import { Badge } from "@/components/ui/badge";
import { Card, Detailed } from "@/components/ui/card";
import { dotted } from "@/lib/format";

function withTermsMarked(text: string, marks: Findings["marks"]): ReactNode[] {
  const pieces = marks.flatMap(([, start, end], index) => [
    text.slice(marks[index - 1]?.[2] ?? 0, start),
    <span key={start} className="text-primary underline decoration-dotted">
      {text.slice(start, end)}
    </span>,
  ]);
  return [...pieces, text.slice(marks.at(-1)?.[2] ?? 0)];
}

/** The review as Wine Detail lays it out, at a phone's width. */
export function PhonePreview({ entries }: { entries: Entries }): ReactElement {
  const text = String(entries.text).trim();
  const ownSummary = String(entries.editorSummary).trim();
  const score = scoreSchema.safeParse(Number(entries.score)).data;
  const found = readReview(text);
  const { summary, flavours, sweetness, body } = interpretReview(found, { score });
  const meaning = score ? describeScore(score) : { verdict: "No score yet", detail: "" };
  const wine = entries.wineId as Named | null;
  const traits = [...flavours, sweetness, body && `${body} weight`].filter(Boolean);

  return (
    <section
      aria-label="Preview on a phone"
      className="mx-auto max-w-[390px] space-y-3 rounded-[2rem] border-4 border-input bg-background p-4 text-base wrap-anywhere lg:min-h-[560px]"
    >
      <p className="text-center text-xs text-muted-foreground">Preview on a phone</p>
      <Detailed detail={wine?.detail}>
        <span className="font-display text-2xl font-semibold">{wine?.title ?? "The wine"}</span>
      </Detailed>
      <Card className="space-y-3 p-4">
        <div className="flex items-center gap-3 font-semibold">
          <span className="grid size-14 shrink-0 place-items-center rounded-full bg-primary font-display text-2xl text-primary-foreground">
            {score ?? "?"}
          </span>
          <Detailed detail={meaning.detail}>{meaning.verdict}</Detailed>
        </div>
        <p className="text-xs font-medium text-muted-foreground">
          {dotted("In plain words", !ownSummary && summary && "automatic")}
        </p>
        <p>{ownSummary || summary || "No summary yet."}</p>
        <div className="flex flex-wrap gap-1.5 empty:hidden">
          {traits.map((trait) => (
            <Badge key={trait}>{trait}</Badge>
          ))}
        </div>
      </Card>
      {text && (
        <Card className="space-y-2 p-4">
          <p className="line-clamp-10 whitespace-pre-line">{withTermsMarked(text, found.marks)}</p>
          <p className="text-xs text-muted-foreground">
            {dotted(
              entries.reviewer,
              entries.publishedAt && formatDay(String(entries.publishedAt)),
            )}
          </p>
        </Card>
      )}
    </section>
  );
}
