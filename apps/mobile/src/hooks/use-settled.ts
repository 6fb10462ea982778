import { useEffect, useState } from "react";

const TYPING_PAUSE_MS = 250;

/** The value as it was when it last stopped changing, so that typing sends one request. */
export function useSettled<T>(value: T): T {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
