import { tokenise, type Token } from "./tokens";

interface Branch<T> {
  value?: T;
  /** How many words lead here. */
  length: number;
  next?: Map<string, Branch<T>>;
}

export interface PhraseMatch<T> {
  value: T;
  length: number;
}

/** Finds phrases among tokens, blind to case, accents and hyphens, at one map look-up a word. */
export class PhraseBook<T> {
  private readonly root: Branch<T> = { length: 0 };

  /** The phrase's value, which `make` supplies if the phrase is new. */
  add(phrase: string, make: () => T): T {
    let branch = this.root;
    for (const { word } of tokenise(phrase)) {
      branch.next ??= new Map();
      const child = branch.next.get(word) ?? {
        value: undefined,
        length: branch.length + 1,
        next: undefined,
      };
      branch.next.set(word, child);
      branch = child;
    }
    return (branch.value ??= make());
  }

  longestAt(tokens: Token[], index: number): PhraseMatch<T> | undefined {
    let longest: Branch<T> | undefined;
    let branch: Branch<T> | undefined = this.root;
    for (let at = index; branch?.next && at < tokens.length; at++) {
      branch = branch.next.get(tokens[at]!.word);
      if (branch?.value !== undefined) longest = branch;
    }
    return longest as PhraseMatch<T> | undefined;
  }
}
