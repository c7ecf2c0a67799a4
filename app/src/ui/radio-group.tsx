import { StyleSheet, View } from 'react-native';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { OptionIndicator, OptionLabel, optionStyles } from './option';
import { RadioOptions, type SingleChoiceProps } from './radio-options';
import { radius, useColors } from './theme';

export type RadioGroupProps<Value> = FieldProps & SingleChoiceProps<Value>;

export function RadioGroup<Value extends string | number>({ hint, error, ...props }: RadioGroupProps<Value>) {
  const colors = useColors();
  return (
    <Field label={props.label} hint={hint} error={error}>
      <RadioOptions
        {...props}
        getOptionStyle={() => optionStyles.row}
        renderOption={(option, isSelected) => (
          <>
            <OptionIndicator
              style={[
                styles.ring,
                { borderColor: isSelected ? colors.primary : colors.outline, backgroundColor: colors.card },
              ]}
            >
              {isSelected && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
            </OptionIndicator>
            {option.icon && <Icon icon={option.icon} color="fruit" />}
            <OptionLabel label={option.label} hint={option.hint} lang={option.lang} />
          </>
        )}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: radius.pill },
  dot: { width: 14, height: 14, borderRadius: radius.pill },
});
