/** The grapes in a wine's name, in order and properly spelled. */
export function findGrapes(_name: string): string[] {
  return [];
}

/** The appellation in a wine's name, properly spelled. */
export function findAppellation(_name: string): string | null {
  return null;
}
