import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {LayerContext} from '@theme/layer';
import {useColors} from '@theme/theme';
import {radius, size as sizes} from '@theme/tokens';
import {useContext} from 'react';
import {Icon} from './Icon';
import {Column} from './Stack';
import {Text} from './Text';

interface AvatarProps {
  initials: string;
  size?: number;
}

export function Avatar({initials, size = sizes.touchTarget}: AvatarProps) {
  const isOnPrimary = useContext(LayerContext) === 'primaryContainer';
  const backgroundColor =
    useColors()[isOnPrimary ? 'accent' : 'surfaceVariant'];
  const color = isOnPrimary ? 'onAccent' : 'link';
  const fontSize = size / Math.max(initials.length + 0.2, 3);
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: radius.pill,
        backgroundColor,
      }}>
      {initials ? (
        <Text
          variant="button"
          color={color}
          allowFontScaling={false}
          style={{fontSize}}>
          {initials}
        </Text>
      ) : (
        <Icon icon={faUser} color={color} />
      )}
    </Column>
  );
}
