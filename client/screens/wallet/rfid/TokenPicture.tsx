import { useId } from "react";
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from "react-native-svg";

import type { RfidFormat } from "@/api/generated";
import { brandMark } from "@/constants/brand";
import { useAppTheme } from "@/context/ThemeContext";

const KEYFOB_OUTLINE =
  "M60 14c9 0 14 6 18 15s8 16 8 25a26 24 0 0 1-52 0c0-9 4-16 8-25s9-15 18-15z";
const CONTACTLESS_WAVES =
  "M84 37a10 10 0 0 1 0 12M89 33a17 17 0 0 1 0 20M94 29a24 24 0 0 1 0 28";

interface TokenPictureProps {
  format: RfidFormat;
  width: number;
}

export function TokenPicture({ format, width }: TokenPictureProps) {
  const { colors } = useAppTheme();
  const gradientId = useId();
  const fill = `url(#${gradientId})`;
  const isKeyfob = format === "keyfob";

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * 2) / 3}
      viewBox="0 0 120 80"
      fill="none"
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={brandMark.gradient[0]} />
          <Stop offset="1" stopColor={brandMark.gradient[1]} />
        </LinearGradient>
      </Defs>
      {isKeyfob ? (
        <>
          <Circle
            cx="60"
            cy="13"
            r="11"
            stroke={colors.textMuted}
            strokeWidth="2.5"
          />
          <Path d={KEYFOB_OUTLINE} fill={fill} />
          <Circle cx="60" cy="24" r="3.5" fill={colors.surface} />
        </>
      ) : (
        <>
          <Rect x="14" y="16" width="92" height="54" rx="9" fill={fill} />
          <Circle cx="24" cy="26" r="3.5" fill={colors.surface} />
          <Path
            d={CONTACTLESS_WAVES}
            stroke={brandMark.strokeColor}
            strokeWidth="2.5"
            strokeLinecap="round"
          />
        </>
      )}
      <G
        transform={
          isKeyfob
            ? "translate(40 33) scale(0.4)"
            : "translate(28 21) scale(0.45)"
        }
      >
        <Path
          d={brandMark.path}
          stroke={brandMark.strokeColor}
          strokeWidth={brandMark.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}
