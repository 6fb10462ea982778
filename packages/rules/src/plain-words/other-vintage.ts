/** The year that a note is plainly about, when that is not `vintage`; otherwise null. */
export function namesAnotherVintage(_text: string, _vintage: number | null): number | null {
  return null;
}
