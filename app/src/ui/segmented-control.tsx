import { StyleSheet } from 'react-native';
import { useIsNarrowLayout } from './font-scale';
import { Icon } from './icon';
import { RadioOptions, type SingleChoiceProps } from './radio-options';
import { Text } from './text';
import { radius, sizes, spacing, useColors } from './theme';

interface SegmentedControlProps<Value> extends SingleChoiceProps<Value> {
  /** Puts each icon above a small label, so that four options fit on one line at 320 px. */
  stacked?: boolean;
}

/** Switches between two to four views. `label` names the group for screen readers and is not shown. */
export function SegmentedControl<Value extends string | number>({
  stacked = false,
  ...props
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const isNarrow = useIsNarrowLayout();
  return (
    <RadioOptions
      {...props}
      style={{
        flexDirection: 'row',
        flexWrap: 'wrap',
        borderRadius: radius.control,
        backgroundColor: colors.sunken,
      }}
      getOptionStyle={(isSelected) => [
        styles.segment,
        stacked && styles.stacked,
        stacked && isNarrow && styles.halfWidth,
        isSelected && { borderColor: colors.primary, backgroundColor: colors.card },
      ]}
      renderOption={({ label, icon, lang }, isSelected) => (
        <>
          {icon && <Icon icon={icon} color={isSelected ? 'primary' : 'muted'} size={20} />}
          <Text
            variant={stacked ? 'small' : 'body'}
            lang={lang}
            bold={isSelected}
            color={isSelected ? 'primary' : 'muted'}
            align="center"
          >
            {label}
          </Text>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    borderWidth: sizes.controlBorder,
    borderColor: 'transparent',
  },
  stacked: {
    flexDirection: 'column',
    gap: 0,
    paddingHorizontal: 0,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  halfWidth: { minWidth: '50%' },
});
