/** GS1's check digit for the digits that precede it. */
function checkDigitOf(digits: string): number {
  let sum = 0;
  for (let place = 0; place < digits.length; place++) {
    sum += Number(digits[digits.length - 1 - place]) * (place % 2 === 0 ? 3 : 1);
  }
  return (10 - (sum % 10)) % 10;
}

/** The stored, 14-digit code for digits that lack their check digit. */
export function completeGtin(digits: string): string {
  return `${digits}${checkDigitOf(digits)}`.padStart(14, "0");
}

export function hasValidCheckDigit(digits: string): boolean {
  return checkDigitOf(digits.slice(0, -1)) === Number(digits.at(-1));
}

/** The digits as printed under the bars: 8, 12, 13 or 14 of them. */
export function printedDigits(gtin: string): string {
  return gtin.replace(/^(0{6}|0{1,2})/, "");
}
