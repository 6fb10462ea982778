import { perWord } from "./spellings";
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

/** Finds phrases among tokens, blind to case, accents and hyphens. Add every phrase before the first search. */
export class PhraseBook<T> {
  private readonly root: Branch<T> = { length: 0 };
  private readonly firstBranch = perWord((word) => this.root.next?.get(word) ?? false);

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
    let branch = index < tokens.length && this.firstBranch(tokens[index]!.spelling);
    for (let at = index + 1; branch; at++) {
      if (branch.value !== undefined) longest = branch;
      branch = (at < tokens.length && branch.next?.get(tokens[at]!.word)) ?? false;
    }
    return longest as PhraseMatch<T> | undefined;
  }
}
