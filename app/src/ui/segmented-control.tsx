import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { RadioOptions, type SingleChoiceProps } from './radio-options';
import { Text } from './text';
import { radius, sizes, spacing, useColors } from './theme';

/** Switches between two to four views. `label` names the group for screen readers and is not shown. */
export function SegmentedControl<Value extends string | number>(props: SingleChoiceProps<Value>) {
  const colors = useColors();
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
        isSelected && { borderColor: colors.primary, backgroundColor: colors.card },
      ]}
      renderOption={({ label, icon, lang }, isSelected) => (
        <>
          {icon && <Icon icon={icon} color={isSelected ? 'primary' : 'muted'} size={20} />}
          <Text lang={lang} bold={isSelected} color={isSelected ? 'primary' : 'muted'} align="center">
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
});
