import type {ColorName} from '@theme/colors';
import {useColors} from '@theme/theme';
import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';

const BLADE_ANGLES = [0, 72, 144, 216, 288];
const BLADE_PATH =
  'M-2 -8 L-2 -14 L-4.5 -19 L-4.5 -44 Q-4.5 -47 -1.5 -47 L1.5 -47 Q4.5 -47 4.5 -44 L4.5 -19 L2 -14 L2 -8Z';
const ARC_PATH = 'M12.1 -42.3 A44 44 0 0 1 36.5 -24.6';

interface LogoProps {
  size: number;
  color?: ColorName;
}

export const Logo = memo(function LogoView({
  size,
  color = 'accent',
}: LogoProps) {
  const paint = useColors()[color];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        {BLADE_ANGLES.map(angle => (
          <G key={angle} transform={`rotate(${angle})`}>
            <Path d={BLADE_PATH} fill={paint} />
            <Path
              d={ARC_PATH}
              fill="none"
              stroke={paint}
              strokeWidth={3}
              strokeLinecap="round"
              opacity={0.45}
            />
          </G>
        ))}
        <Circle r={6.5} fill="none" stroke={paint} strokeWidth={5} />
      </Svg>
    </View>
  );
});
