import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { radius, sizes, spacing, tones, useColors, type Tone } from './theme';

interface TagProps {
  label: string;
  icon?: IconSource;
  tone?: Tone;
}

/** Tags stay pale so that nobody mistakes one for a button. Put several in a `<Row wrap>`. */
export function Tag({ label, icon, tone = 'neutral' }: TagProps) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={sizes.smallIcon} />}
      <Text variant="small" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tag,
  },
});
