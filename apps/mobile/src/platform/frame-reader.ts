/** A phone's decoder is part of the app; only the browser's has to be fetched. */
export function prepareDecoder(): void {}
