import { Root } from '@rn-primitives/checkbox';
import Check from 'lucide-react-native/icons/check';
import { FieldError, type FieldProps } from './field';
import { Icon } from './icon';
import { Stack } from './layout';
import { OptionIndicator, OptionLabel, optionStyles } from './option';
import { radius, useColors } from './theme';
import { Surface } from './touchable';

export interface CheckboxProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, hint, error, value, onChange, disabled }: CheckboxProps) {
  const colors = useColors();
  const checkedColor = disabled ? colors.outline : colors.primary;
  const indicatorColors = value
    ? { borderColor: checkedColor, backgroundColor: checkedColor }
    : {
        borderColor: error ? colors.danger : colors.outline,
        backgroundColor: disabled ? colors.sunken : colors.card,
      };
  return (
    <Stack gap="xs">
      <Root checked={value} onCheckedChange={onChange} disabled={disabled} asChild>
        <Surface surfaceStyle={optionStyles.row}>
          <OptionIndicator style={[{ borderRadius: radius.tag }, indicatorColors]}>
            {value && <Icon icon={Check} color="onPrimary" size={20} />}
          </OptionIndicator>
          <OptionLabel label={label} hint={hint} />
        </Surface>
      </Root>
      <FieldError message={error} />
    </Stack>
  );
}
