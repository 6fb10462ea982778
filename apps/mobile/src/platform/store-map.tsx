import type { Position } from "@wrs/schemas/store";
import Constants from "expo-constants";
import { useRef, type ReactElement } from "react";
import MapView, { Marker, PROVIDER_GOOGLE, type LatLng } from "react-native-maps";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";
import type { StoreMapProps } from "./store-map.types";

const EDGE_PADDING = { top: 48, right: 32, bottom: 32, left: 32 };
const NEIGHBOURHOOD = { latitudeDelta: 0.05, longitudeDelta: 0.05 };

function coordinateOf({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function StreetMap({ origin, stores }: StoreMapProps): ReactElement {
  const map = useRef<MapView>(null);
  const palette = usePalette();
  const points = [...(origin ? [origin] : []), ...stores].map(coordinateOf);
  const showAll = (): void => {
    if (points.length > 1)
      map.current?.fitToCoordinates(points, { edgePadding: EDGE_PADDING, animated: false });
  };
  return (
    <MapView
      key={JSON.stringify(points)}
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={layout.fill}
      initialRegion={{ ...points[0]!, ...NEIGHBOURHOOD }}
      onMapLoaded={showAll}
    >
      {origin && <Marker coordinate={coordinateOf(origin)} title="You" pinColor={palette.good} />}
      {stores.map((store, place) => (
        <Marker
          key={store.id}
          coordinate={coordinateOf(store)}
          title={`${place + 1}. ${store.name}`}
          description={store.address}
        />
      ))}
    </MapView>
  );
}

/** Null in a build with no Google Maps key, where the map would crash. */
export const GoogleStoreMap = Constants.expoConfig?.extra?.hasMapsKey ? StreetMap : null;
