import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

/** The Kerbline mark on a white tile, for use on the gradient. */
export function Logo({ size = 48 }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={260} fill={colors.onGradient} />
      <Rect x={264} y={232} width={108} height={560} rx={20} fill={colors.gradientStart} />
      <Path
        d="M700 738 502 540Q474 512 502 484L564 422"
        fill="none"
        stroke={colors.gradientStart}
        strokeWidth={108}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={686} cy={300} r={72} fill={colors.gradientStart} />
    </Svg>
  );
}
