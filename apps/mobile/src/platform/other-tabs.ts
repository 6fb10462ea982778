/** Listens for another running copy of the app having written to storage. A phone runs only one. */
export const onStoredElsewhere: (listener: () => void) => void = () => {};
