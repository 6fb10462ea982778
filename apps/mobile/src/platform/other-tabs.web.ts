export function onStoredElsewhere(listener: () => void): void {
  addEventListener("storage", listener);
  // A page that the Back button restores has missed those events.
  addEventListener("pageshow", listener);
}
