import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { onUserLeft } from "@/store/store";

const MORE_TAB = {
  index: 0,
  routes: [{ name: "(tabs)", state: { routes: [{ name: "(more)" }] } }],
};

/** Closes every tab's screens when a user leaves, as they hold what that user typed and opened. */
export function useFreshScreens(): void {
  const navigation = useNavigation();
  const [departures, setDepartures] = useState(0);
  useEffect(() => onUserLeft(() => setDepartures((count) => count + 1)), []);
  // Only after a render have that user's forms gone, which would ask about unsaved changes.
  const reset = useEffectEvent(() => navigation.reset(MORE_TAB as never));
  useEffect(() => void (departures > 0 && reset()), [departures]);
}
