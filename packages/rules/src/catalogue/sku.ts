/** A code without what a spreadsheet adds to a number: "1,001" and "1001.0" are both 1001. */
export function unformatted(code: string): string {
  const number = /^(\d{1,3}([ ,.])\d{3}(?:\2\d{3})*|\d+)(?:[.,]00?)?$/.exec(code);
  return number?.[1]?.replace(/\D/g, "") ?? code;
}

/** Spreadsheets also drop a number's leading zeros, so they don't count. */
export function bareCode(code: string): string {
  return unformatted(code).replace(/^0+(?=\d+$)/, "");
}
