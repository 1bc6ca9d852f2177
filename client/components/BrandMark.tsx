import { useId } from "react";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { brandMark } from "@/constants/brand";

interface BrandMarkProps {
  size: number;
}

export function BrandMark({ size }: BrandMarkProps) {
  const gradientId = useId();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={brandMark.gradient[0]} />
          <Stop offset="1" stopColor={brandMark.gradient[1]} />
        </LinearGradient>
      </Defs>
      <Rect
        width="100"
        height="100"
        rx={brandMark.cornerRadius}
        fill={`url(#${gradientId})`}
      />
      <Path
        d={brandMark.path}
        fill="none"
        stroke={brandMark.strokeColor}
        strokeWidth={brandMark.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
