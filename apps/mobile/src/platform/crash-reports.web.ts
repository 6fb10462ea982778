// The browser version sends no reports.
export function reportFault(error: unknown): void {
  console.error(error);
}
