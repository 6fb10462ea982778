import type { WineStyle } from "@wrs/schemas/style";
import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { BOTTLE_TINT, OVERLAY } from "@/styles/tokens";

export function BottleShape({
  style,
  height = 48,
}: {
  style: WineStyle;
  height?: number;
}): ReactElement {
  return (
    <Svg width={height / 2} height={height} viewBox="0 0 24 48" aria-hidden>
      <Path
        d="M10 1h4v11c0 4 5 5 5 11v22a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V23c0-6 5-7 5-11z"
        fill={BOTTLE_TINT[style]}
      />
      <Rect x={7} y={27} width={10} height={12} rx={1} fill={OVERLAY.ink} opacity={0.85} />
    </Svg>
  );
}
