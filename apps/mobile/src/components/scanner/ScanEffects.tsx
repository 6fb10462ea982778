export function ScanEffects(): null {
  return null;
}
