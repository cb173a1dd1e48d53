import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import type {ColorName} from '@theme/colors';
import {useLayerColorNames} from '@theme/layer';
import {useColors} from '@theme/theme';
import {memo} from 'react';
import {View} from 'react-native';

export type {IconDefinition};

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or an adjacent word carries the meaning. */
export const Icon = memo(function IconView({
  icon,
  size = 16,
  color,
}: IconProps) {
  const colors = useColors();
  const layerColorNames = useLayerColorNames();
  return (
    <View aria-hidden>
      <FontAwesomeIcon
        icon={icon}
        size={size}
        color={colors[color ?? layerColorNames.text]}
      />
    </View>
  );
});
