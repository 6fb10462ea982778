export function AlertEffects(): null {
  return null;
}
