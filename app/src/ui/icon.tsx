import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import { useI18n } from '../i18n/use-i18n';
import { useIconScale } from './font-scale';
import { sizes, useColors, type ColorName } from './theme';

/** Import each icon from 'lucide-react-native/icons/<name>'. The package root bundles all of them. */
export type IconSource = ComponentType<{ color: string; size: number }>;

/** These point along the reading direction, so a right-to-left layout flips them. */
const DIRECTIONAL_ICONS: IconSource[] = [ArrowLeft, ChevronLeft, ChevronRight, ExternalLink, LogOut];

interface IconProps {
  icon: IconSource;
  color?: ColorName;
  size?: number;
}

/** Icons are decorative: a word always accompanies one. */
export function Icon({ icon: Source, color = 'text', size = sizes.icon }: IconProps) {
  const { direction } = useI18n();
  const colors = useColors();
  const scale = useIconScale();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICONS.includes(Source);
  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <Source color={colors[color]} size={Math.round(size * scale)} />
    </View>
  );
}
