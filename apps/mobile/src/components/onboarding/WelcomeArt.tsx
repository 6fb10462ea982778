import type { ReactElement } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { usePalette } from "@/styles/theme";
import { BOTTLE_TINT, OVERLAY } from "@/styles/tokens";

const BOTTLE = "M-9 0h18v42c0 17 22 21 22 46v112h-62V88c0-25 22-29 22-46z";
const BARS = [2, 1, 3, 1, 1, 2, 1, 3, 1, 2];

/** A shelf of bottles, with the scanner's frame on the middle one's barcode. */
export function WelcomeArt(): ReactElement {
  const { primary, primaryContainer } = usePalette();
  return (
    <Svg width="100%" height={170} viewBox="-150 -10 300 180" aria-hidden>
      <Circle cy={150} r={145} fill={primaryContainer} />
      <Path d={BOTTLE} transform="translate(-82 44) scale(0.8)" fill={BOTTLE_TINT.white} />
      <Path d={BOTTLE} transform="translate(82 44) scale(0.8)" fill={BOTTLE_TINT.rosé} />
      {[-100, 64].map((x) => (
        <Rect
          key={x}
          x={x}
          y={124}
          width={36}
          height={34}
          rx={3}
          fill={OVERLAY.ink}
          opacity={0.8}
        />
      ))}
      <Path d={BOTTLE} transform="translate(0 -6)" fill={BOTTLE_TINT.red} />
      <Rect x={-10} y={-8} width={20} height={26} rx={3} fill={primary} />
      <Rect x={-25} y={98} width={50} height={50} rx={3} fill={OVERLAY.ink} />
      <G fill={OVERLAY.ground}>
        {BARS.map((width, index) => (
          <Rect key={index} x={index * 4 - 19} y={108} width={width} height={30} />
        ))}
      </G>
      <Path
        d="M-44 102V86h14M44 102V86H30M-44 144v16h14M44 144v16H30"
        fill="none"
        stroke={primary}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
