// A holder is a family that has a stem, in one integer: its run, whether the stem is its own, and how much it says.
const OWN = 16;
const SAID = 15;

export const holderOf = (run: number, says: number, own: boolean): number =>
  (run << 5) | (own ? OWN : 0) | says;
export const runIn = (holder: number): number => holder >> 5;
export const saidIn = (holder: number): number => holder & SAID;
export const isOwnIn = (holder: number): boolean => (holder & OWN) !== 0;
