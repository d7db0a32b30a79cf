import type { ReactNode } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';
import { useTheme } from './theme';

export function Logo({ size }: { size: number }): ReactNode {
  const { tint, ink } = useTheme().hero;
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden strokeLinejoin="round">
      <Rect width={96} height={96} rx={26} fill={tint} />
      <Path d="M48 23 71 42v29H25V42Z" fill={ink} stroke={ink} strokeWidth={7} />
      <Path d="m37 53 8 8 15-16" fill="none" stroke={tint} strokeWidth={6} strokeLinecap="round" />
    </Svg>
  );
}
