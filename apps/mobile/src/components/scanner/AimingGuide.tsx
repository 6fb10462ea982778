import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { OVERLAY, RADIUS } from "@/styles/tokens";

const R = RADIUS.sheet;
const ARM = 22;
const MAX_WIDTH = 340;

interface Props {
  /** Height over width. */
  shape: number;
  locked: boolean;
}

/** Dims the picture around a window with marked corners. */
export function AimingGuide({ shape, locked }: Props): ReactElement {
  const [{ width, height }, setArea] = useState({ width: 0, height: 0 });
  const across = Math.min(width * 0.78, MAX_WIDTH);
  const down = Math.min(across * shape, height * 0.62);
  const [left, top] = [(width - across) / 2, (height - down) * 0.46];
  const [right, bottom] = [left + across, top + down];
  const corners = [
    `${left},${top + R + ARM} v${-ARM} q0,${-R} ${R},${-R} h${ARM}`,
    `${right - R - ARM},${top} h${ARM} q${R},0 ${R},${R} v${ARM}`,
    `${right},${bottom - R - ARM} v${ARM} q0,${R} ${-R},${R} h${-ARM}`,
    `${left + R + ARM},${bottom} h${-ARM} q${-R},0 ${-R},${-R} v${-ARM}`,
  ];
  return (
    <View style={styles.cover} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <Svg width={width} height={height} aria-hidden>
        <Path
          d={`M0,0 H${width} V${height} H0 Z M${corners.join(" L")} Z`}
          fill={OVERLAY.shade}
          fillRule="evenodd"
        />
        <Path
          d={`M${corners.join(" M")}`}
          fill="none"
          stroke={locked ? OVERLAY.ink : OVERLAY.accent}
          strokeWidth={locked ? 8 : 5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: "absolute", inset: 0, pointerEvents: "none" },
});
