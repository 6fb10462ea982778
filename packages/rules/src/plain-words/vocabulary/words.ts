import { PhraseBook } from "../phrases";
import { itemsOf, rowsOf, withPlural } from "../table";
import { CUES, FOREIGN_WORDS, type Cue } from "./cues";
import {
  CHANGE_A_FLAVOUR,
  FRUIT_FAMILIES,
  NEED_COMPANY,
  ODD_FLAVOURS,
  OTHER_FAMILIES,
} from "./flavours";
import { LACKS, TOPIC_NOUNS, TRAITS, type Topic, type Trait } from "./traits";

export interface Flavour {
  name: string;
  kind: "fruit" | "other" | "odd";
  /** The general name of its family, unless it is that itself. */
  within?: Flavour;
}

/** Every role that a word or phrase can play. All have one shape, which keeps reading fast. */
export class Word {
  cue?: Cue = undefined;
  topic?: Topic = undefined;
  traits?: Partial<Record<Topic, Trait>> = undefined;
  flavour?: Flavour = undefined;
  lack?: string = undefined;
  adjective = false;
  needsCompany = false;
  changesFlavour = false;
  foreign = false;
}

export const FLAVOURS: Flavour[] = [];
export const WORDS = new PhraseBook<Word>();

function teach(phrases: string[], roles: Partial<Word>): void {
  for (const phrase of phrases)
    Object.assign(
      WORDS.add(phrase, () => new Word()),
      roles,
    );
}

function teachFlavours(family: string, kind: Flavour["kind"]): void {
  let general: Flavour | undefined;
  for (const [name, nouns, adjectives] of rowsOf<[string, string?, string?]>(family)) {
    const flavour: Flavour = { name, kind, within: kind === "odd" ? undefined : general };
    general ??= flavour;
    FLAVOURS.push(flavour);
    teach([name, ...itemsOf(nouns)].flatMap(withPlural), { flavour });
    teach(itemsOf(adjectives), { flavour, adjective: true });
  }
}

function teachTrait(trait: Trait): void {
  for (const [topics, phrases] of TRAITS[trait])
    for (const phrase of itemsOf(phrases)) {
      const word = WORDS.add(phrase, () => new Word());
      for (const topic of topics) (word.traits ??= {})[topic] = trait;
    }
}

for (const family of FRUIT_FAMILIES) teachFlavours(family, "fruit");
for (const family of OTHER_FAMILIES) teachFlavours(family, "other");
teachFlavours(ODD_FLAVOURS, "odd");
teach(itemsOf(NEED_COMPANY), { needsCompany: true });
teach(itemsOf(CHANGE_A_FLAVOUR), { changesFlavour: true });
for (const trait of Object.keys(TRAITS)) teachTrait(trait as Trait);
for (const [topic, nouns] of Object.entries(TOPIC_NOUNS))
  teach(itemsOf(nouns), { topic: topic as Topic });
for (const [lack, nouns] of rowsOf<[string, string]>(LACKS)) teach(itemsOf(nouns), { lack });
for (const [cue, phrases] of Object.entries(CUES)) teach(itemsOf(phrases), { cue: cue as Cue });
teach([","], { cue: "comma" });
teach([";", "-"], { cue: "pause" });
teach(itemsOf(FOREIGN_WORDS), { foreign: true });
