import type { Position, Whereabouts } from "@wrs/schemas/store";
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { useEffect, useState } from "react";
import { queryClient } from "@/lib/query-client";

export interface Locator {
  whereabouts: Whereabouts | null;
  locating: boolean;
  /** The backend's reason for refusing the postal code that was typed last. */
  refusal?: string;
  locate: () => void;
  choosePostalCode: (postalCode: string) => void;
  refuse: (reason: string) => void;
}

// Kept until the app closes or its user leaves, and never stored.
const TYPED_KEY = ["postal code"];
queryClient.setQueryDefaults(TYPED_KEY, { gcTime: Infinity });

async function devicePosition(): Promise<Position | null> {
  if (!(await requestForegroundPermissionsAsync()).granted) return null;
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Where the shopper is: a postal code if they have typed one, or else the device's position. */
export function useWhereabouts(): Locator {
  const [typed, setTyped] = useState(queryClient.getQueryData<string | null>(TYPED_KEY));
  const [refusal, setRefusal] = useState<string>();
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

  function choose(postalCode: string | null, reason?: string): void {
    queryClient.setQueryData(TYPED_KEY, postalCode);
    setTyped(postalCode);
    setRefusal(reason);
  }
  return {
    whereabouts: typed ? { postalCode: typed } : position && { position },
    locating,
    refusal,
    locate() {
      choose(null);
      setLocating(true);
    },
    choosePostalCode: choose,
    refuse: (reason) => choose(null, reason),
  };
}
