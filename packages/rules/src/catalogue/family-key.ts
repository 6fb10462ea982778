import type { WineStyle } from "@wrs/schemas/style";
import { foldText } from "../text";

export interface FamilyIdentity {
  producer: string;
  /** Without the vintage. */
  name: string;
  style: WineStyle;
}

export function nameKeyOf({ producer, name }: Omit<FamilyIdentity, "style">): string {
  const maker = foldText(producer);
  const title = foldText(name);
  return !maker || ` ${title} `.includes(` ${maker} `) ? title : `${maker} ${title}`;
}

/** The style is part of the key, because a red and a white of one name are two wines. */
export function familyKeyOf(family: FamilyIdentity): string {
  return `${nameKeyOf(family)}|${family.style}`;
}

/** Tells one source's descriptions apart. An import's SQL spells it too. */
export function namingKeyOf(
  naming: Omit<FamilyIdentity, "style"> &
    Record<"style" | "country" | "region" | "grape", string | null>,
): string {
  return [nameKeyOf(naming), naming.style, naming.country, naming.region, naming.grape].join("|");
}
