import { formatKm, greatCircleKm } from "@wrs/rules/distance";
import type { Position } from "@wrs/schemas/store";
import type { ReactElement } from "react";
import Svg, { Circle, G, Path, Text } from "react-native-svg";
import type { StoreMapProps } from "@/platform/store-map.types";
import { FONT } from "@/styles/fonts";
import { usePalette } from "@/styles/theme";

const [WIDTH, HEIGHT, MARGIN, SCALE_BAR] = [320, 200, 38, 64];
const LEAST_SPAN_DEGREES = 0.01;

function extent(values: number[]): { middle: number; span: number } {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, span: Math.max(most - least, LEAST_SPAN_DEGREES) };
}

/** Stands in for a street map: north is up, and both directions share one scale. */
export function StorePlot({ origin, stores }: StoreMapProps): ReactElement {
  const palette = usePalette();
  const points: Position[] = origin ? [origin, ...stores] : stores;
  const lats = extent(points.map(({ lat }) => lat));
  const lngs = extent(points.map(({ lng }) => lng));
  const narrowing = Math.cos((lats.middle * Math.PI) / 180);
  const scale = Math.min(
    (WIDTH - 2 * MARGIN) / (lngs.span * narrowing),
    (HEIGHT - 2 * MARGIN) / lats.span,
  );
  const moveTo = ({ lat, lng }: Position): string =>
    `translate(${WIDTH / 2 + (lng - lngs.middle) * narrowing * scale} ${HEIGHT / 2 - (lat - lats.middle) * scale})`;
  const barKm = greatCircleKm({ lat: 0, lng: 0 }, { lat: SCALE_BAR / scale, lng: 0 });
  const words = { fontFamily: FONT.strong, fontSize: 10, fill: palette.onSurfaceVariant };
  const youAreHere = { r: 5, fill: palette.good, stroke: palette.surface, strokeWidth: 2 };

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      role="img"
      aria-label="A plot of the stores listed below"
      style={{ backgroundColor: palette.surfaceVariant }}
    >
      <Path
        d={`M12 ${HEIGHT - 14}v4h${SCALE_BAR}v-4M${WIDTH - 16} 36V24m-4 4l4-4 4 4`}
        stroke={palette.outline}
        fill="none"
      />
      <Text {...words} x={12 + SCALE_BAR / 2} y={HEIGHT - 15} textAnchor="middle">
        {formatKm(barKm)}
      </Text>
      <Text {...words} x={WIDTH - 16} y={19} textAnchor="middle">
        N
      </Text>
      {origin && (
        <G transform={moveTo(origin)}>
          {[40, 80, 120, 160, 200, 240].map((radius) => (
            <Circle key={radius} r={radius} stroke={palette.outlineVariant} fill="none" />
          ))}
        </G>
      )}
      {stores
        .map((store, place) => (
          <G key={store.id} transform={moveTo(store)}>
            <Circle r={11} fill={palette.primary} stroke={palette.surface} strokeWidth={2} />
            <Text {...words} fill={palette.onPrimary} y={3.5} textAnchor="middle">
              {place + 1}
            </Text>
          </G>
        ))
        .reverse()}
      {origin && (
        <>
          <Circle {...youAreHere} transform={moveTo(origin)} />
          <Circle {...youAreHere} cx={16} cy={16} />
          <Text {...words} x={25} y={19.5}>
            You
          </Text>
        </>
      )}
    </Svg>
  );
}
