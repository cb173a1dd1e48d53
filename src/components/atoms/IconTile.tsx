import type {Tone} from '@theme/colors';
import {useColors} from '@theme/theme';
import {size as sizes} from '@theme/tokens';
import {Icon, type IconDefinition} from './Icon';
import {Column} from './Stack';

interface IconTileProps {
  icon: IconDefinition;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'info',
  size = sizes.tile,
}: IconTileProps) {
  const backgroundColor = useColors()[`${tone}Background`];
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor,
      }}>
      <Icon icon={icon} color={`${tone}Text`} size={Math.round(size * 0.46)} />
    </Column>
  );
}
