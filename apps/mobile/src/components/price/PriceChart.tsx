import { daysBetween, formatDay } from "@wrs/rules/days";
import { formatCents } from "@wrs/rules/price/money";
import type { PricePoint } from "@wrs/schemas/price";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Muted } from "@/components/common/Muted";
import { layout } from "@/styles/layout";
import { usePalette } from "@/styles/theme";

const HEIGHT = 96;
const INSET = 8;

function describePoint({ day, cents, sale }: PricePoint): string {
  return `${formatCents(cents)}${sale ? " on sale" : ""} on ${formatDay(day)}`;
}

/** For prices that are not all the same. */
export function PriceChart({ points }: { points: PricePoint[] }): ReactElement | null {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;

  const low = Math.min(...points.map(({ cents }) => cents));
  const high = Math.max(...points.map(({ cents }) => cents));
  const days = daysBetween(first.day, last.day);
  const x = ({ day }: PricePoint): number =>
    INSET + ((width - 2 * INSET) * daysBetween(first.day, day)) / days;
  const y = ({ cents }: PricePoint): number =>
    INSET + ((HEIGHT - 2 * INSET) * (high - cents)) / (high - low);
  // A price holds until the next one is seen, so the line moves in steps.
  const line = `M${x(first)} ${y(first)}${points.map((point) => `H${x(point)}V${y(point)}`).join("")}`;

  return (
    <>
      <View
        role="img"
        accessible
        aria-label={points.map(describePoint).join("; ")}
        style={[layout.row, styles.chart]}
      >
        <View style={styles.scale}>
          <Muted variant="labelMedium">{formatCents(high)}</Muted>
          <Muted variant="labelMedium">{formatCents(low)}</Muted>
        </View>
        <View style={layout.fill}>
          <View
            style={styles.plot}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            <Svg width={width} height={HEIGHT}>
              <Path
                d={`M0 ${INSET}H${width}M0 ${HEIGHT - INSET}H${width}`}
                stroke={palette.outlineVariant}
                strokeDasharray="3 4"
              />
              <Path
                d={line}
                fill="none"
                stroke={palette.primary}
                strokeWidth={2}
                strokeLinejoin="round"
              />
              {points.map((point) => (
                <Circle
                  key={point.day}
                  cx={x(point)}
                  cy={y(point)}
                  r={4}
                  strokeWidth={2}
                  stroke={palette.primary}
                  fill={point.sale ? palette.surface : palette.primary}
                />
              ))}
            </Svg>
          </View>
          <View style={[layout.wrap, styles.dates]}>
            <Muted variant="bodySmall">{formatDay(first.day)}</Muted>
            <Muted variant="bodySmall">{formatDay(last.day)}</Muted>
          </View>
        </View>
      </View>
      {points.some(({ sale }) => sale) && (
        <Muted variant="bodySmall">An open dot is a sale price.</Muted>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: "flex-start" },
  scale: { height: HEIGHT, justifyContent: "space-between" },
  plot: { height: HEIGHT },
  dates: { justifyContent: "space-between" },
});
