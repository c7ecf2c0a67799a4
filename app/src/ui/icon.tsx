import type { ComponentType } from 'react';
import { View } from 'react-native';
import { useI18n } from '../i18n/use-i18n';
import { useIconScale } from './font-scale';
import { sizes, useColors, type ColorName } from './theme';

/** Import each icon from 'lucide-react-native/icons/<name>'. The package root bundles all of them. */
export type IconSource = ComponentType<{ color: string; size: number }>;

interface IconProps {
  icon: IconSource;
  color?: ColorName;
  size?: number;
  /** Flips the icon in a right-to-left layout. Set it for arrows and chevrons only. */
  mirrored?: boolean;
}

/** Icons are decorative: a word always accompanies one. */
export function Icon({ icon: Source, color = 'text', size = sizes.icon, mirrored = false }: IconProps) {
  const { direction } = useI18n();
  const colors = useColors();
  const scale = useIconScale();
  return (
    <View aria-hidden style={mirrored && direction === 'rtl' && { transform: [{ scaleX: -1 }] }}>
      <Source color={colors[color]} size={Math.round(size * scale)} />
    </View>
  );
}
