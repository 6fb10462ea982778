/** A day that has begun in every province. A list dated by UTC's today would wait for midnight. */
export const YESTERDAY = new Date(Date.now() - 86_400_000).toISOString().slice(0, 10);
