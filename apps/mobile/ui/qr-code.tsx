import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { encode } from 'uqr';
import { useTheme } from './theme';

const QUIET_ZONE = 4;

export function QrCode({
  text,
  label,
  size,
}: {
  text: string;
  label: string;
  size: number;
}): ReactNode {
  const { tint, ink } = useTheme().qr;
  const { modules, path } = useMemo(() => {
    const { data } = encode(text, { ecc: 'M', border: QUIET_ZONE });
    const squares = data.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { modules: data.length, path: squares.join('') };
  }, [text]);

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} rx={2} fill={tint} />
        <Path d={path} fill={ink} />
      </Svg>
    </View>
  );
}
