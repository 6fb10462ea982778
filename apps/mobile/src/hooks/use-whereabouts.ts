import type { Position, Whereabouts } from "@wrs/schemas/store";
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { useCallback, useEffect, useState } from "react";

export interface Locator {
  whereabouts: Whereabouts | null;
  locating: boolean;
  locate: () => void;
  choosePostalCode: (postalCode: string) => void;
}

// Kept until the app closes, and never stored.
let typedLast: Whereabouts | null = null;

async function devicePosition(): Promise<Position | null> {
  if (!(await requestForegroundPermissionsAsync()).granted) return null;
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Where the shopper is: a postal code if they have typed one, or else the device's position. */
export function useWhereabouts(): Locator {
  const [typed, setTyped] = useState(typedLast);
  const [position, setPosition] = useState<Position | null>(null);
  const [locating, setLocating] = useState(!typed);

  useEffect(() => {
    if (!locating) return;
    void devicePosition()
      .catch(() => null)
      .then((found) => {
        setPosition(found);
        setLocating(false);
      });
  }, [locating]);

  const locate = useCallback(() => {
    setTyped((typedLast = null));
    setLocating(true);
  }, []);
  return {
    whereabouts: typed ?? (position && { position }),
    locating,
    locate,
    choosePostalCode: (postalCode) => setTyped((typedLast = { postalCode })),
  };
}
