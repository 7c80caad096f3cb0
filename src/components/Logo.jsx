import Svg, { Path } from "react-native-svg";

import { colors } from "./theme.js";

/** The TrapTally mark, for a primary background. */
export function Logo({ size }) {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" strokeWidth={5} strokeLinecap="round">
      <Path
        d="M0 44C-10 30-34 14-34-10a34 34 0 0 1 68 0C34 14 10 30 0 44Z"
        fill={colors.inverseText}
      />
      <Path d="M-14.4-24v28M-4.8-24v28M4.8-24v28M14.4-24v28" stroke={colors.primary} />
      <Path d="M-22.5-1.5 22.5-18.5" stroke={colors.logoAccent} />
    </Svg>
  );
}
