import { PhraseBook } from "../phrases";
import { itemsOf, rowsOf, withPlural } from "../table";
import { MAKING_TERMS } from "./making";
import { TASTING_TERMS } from "./tasting";

/** For a form with an everyday meaning too: the kind of surroundings in which it is about wine. */
export type Context = "noun" | "quality" | "dish";

export interface Term {
  /** Its place in the glossary. */
  index: number;
  name: string;
  meaning: string;
  /** Only a term that has these stops an editor from publishing. */
  plainer: string | undefined;
}

export interface TermForm {
  term: Term;
  context: Context | undefined;
}

export const TERM_FORMS = new PhraseBook<TermForm>();

/**
 * A row is: the term and its other forms | what it means | plainer words, if editors should avoid it.
 * Plurals are added. A form may end with its context in square brackets.
 */
export const GLOSSARY: Term[] = rowsOf<[string, string, string?]>(TASTING_TERMS + MAKING_TERMS).map(
  ([written, meaning, plainer], index) => {
    const forms = itemsOf(written).map((form) => form.split(/ \[|\]/) as [string, Context?]);
    const term = { index, name: forms[0]![0], meaning, plainer };
    for (const [form, context] of forms)
      for (const spelling of context === "quality" || context === "dish"
        ? [form]
        : withPlural(form))
        TERM_FORMS.add(spelling, () => ({ term, context }));
    return term;
  },
);
