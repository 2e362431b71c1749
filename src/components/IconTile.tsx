import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TonedIcon } from '../constants/icons';
import { sizes } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';

interface Props extends TonedIcon {
  size?: number;
}

/** An icon on a rounded square of its tone's tint. */
export function IconTile({ icon, tone, size = sizes.touchTarget }: Props): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
