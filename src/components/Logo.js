import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO } from '../theme/logo.js';

export function Logo({ size }) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}
    >
      <Rect
        width={LOGO.size}
        height={LOGO.size}
        rx={LOGO.tileRadius}
        fill={LOGO.tileColor}
      />
      <Path d={LOGO.housePath} fill={LOGO.houseColor} />
      <Path
        d={LOGO.checkPath}
        fill="none"
        stroke={LOGO.checkColor}
        strokeWidth={LOGO.checkStrokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
