import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

/** The app's mark, as in assets/icon.svg: a house inside a ring with room left in it. */
export function Logo({ size = 64 }: { size?: number }) {
  const { primary, onPrimary } = useTheme().colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={23} fill={primary} />
      <Circle
        cx={50}
        cy={50}
        r={29}
        fill="none"
        stroke={onPrimary}
        strokeWidth={9}
        opacity={0.35}
      />
      <Path
        d="M50 21A29 29 0 1 1 21 50"
        fill="none"
        stroke={onPrimary}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Path
        d="M50 38L61 47V60H39V47Z"
        fill={onPrimary}
        stroke={onPrimary}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
