import type { WineStyle } from "@wrs/schemas/style";
import { foldText } from "../text";

export interface FamilyIdentity {
  producer: string;
  /** Without the vintage. */
  name: string;
  style: WineStyle;
}

/** The style is part of the key, because a red and a white of one name are two wines. */
export function familyKeyOf({ producer, name, style }: FamilyIdentity): string {
  const maker = foldText(producer);
  const title = foldText(name);
  const namesMaker = ` ${title} `.includes(` ${maker} `);
  return `${namesMaker || !maker ? title : `${maker} ${title}`}|${style}`;
}
