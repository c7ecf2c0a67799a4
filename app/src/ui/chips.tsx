import { Root as CheckboxRoot } from '@rn-primitives/checkbox';
import Check from 'lucide-react-native/icons/check';
import type { ViewStyle } from 'react-native';
import { Field, type FieldProps } from './field';
import { Icon, type IconSource } from './icon';
import { Row } from './layout';
import type { Option } from './option';
import { RadioOptions, type SingleChoiceProps } from './radio-options';
import { Text } from './text';
import { radius, sizes, spacing, useColors, type Colors } from './theme';
import { Surface } from './touchable';

function getChipStyle(colors: Colors, isSelected: boolean): ViewStyle {
  return {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: isSelected ? sizes.controlBorder : 1,
    borderColor: isSelected ? colors.primary : colors.outline,
    backgroundColor: isSelected ? colors.primarySoft : colors.card,
  };
}

interface ChipContentProps {
  label?: string;
  icon?: IconSource;
  lang?: string;
  isSelected: boolean;
}

function ChipContent({ label, icon, lang, isSelected }: ChipContentProps) {
  const visibleIcon = isSelected ? Check : icon;
  return (
    <>
      {visibleIcon && <Icon icon={visibleIcon} color={isSelected ? 'primary' : 'fruit'} size={20} />}
      {label ? (
        <Text lang={lang} color={isSelected ? 'primary' : 'text'}>
          {label}
        </Text>
      ) : null}
    </>
  );
}

interface ToggleChipProps extends Omit<Option<boolean>, 'hint'> {
  onChange: (value: boolean) => void;
  /** Keeps `label` for screen readers only, for a grid cell under visible row and column headings. */
  labelHidden?: boolean;
}

export function ToggleChip({ label, icon, lang, value, onChange, labelHidden }: ToggleChipProps) {
  const colors = useColors();
  return (
    <CheckboxRoot checked={value} onCheckedChange={onChange} aria-label={label} asChild>
      <Surface surfaceStyle={getChipStyle(colors, value)}>
        <ChipContent label={labelHidden ? undefined : label} icon={icon} lang={lang} isSelected={value} />
      </Surface>
    </CheckboxRoot>
  );
}

export interface MultiSelectChipsProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiSelectChips<Value extends string | number>(props: MultiSelectChipsProps<Value>) {
  const { options, value, onChange, ...fieldProps } = props;
  return (
    <Field {...fieldProps}>
      <Row wrap role="group" aria-label={fieldProps.label}>
        {options.map((option) => (
          <ToggleChip
            key={option.value}
            {...option}
            value={value.includes(option.value)}
            onChange={(isSelected) =>
              onChange(
                isSelected ? [...value, option.value] : value.filter((entry) => entry !== option.value),
              )
            }
          />
        ))}
      </Row>
    </Field>
  );
}

export function SingleSelectChips<Value extends string | number>({
  hint,
  error,
  ...props
}: FieldProps & SingleChoiceProps<Value>) {
  const colors = useColors();
  return (
    <Field label={props.label} hint={hint} error={error}>
      <RadioOptions
        {...props}
        style={{ flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm }}
        getOptionStyle={(isSelected) => getChipStyle(colors, isSelected)}
        renderOption={(option, isSelected) => <ChipContent {...option} isSelected={isSelected} />}
      />
    </Field>
  );
}
