import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { useDevice } from '../device/use-device';
import { useI18n } from '../i18n/use-i18n';
import { FieldError, type FieldProps } from './field';
import { Icon, type IconSource } from './icon';
import { Column, Row, Stack } from './layout';
import { Text } from './text';
import { radius, sizes, spacing, useColors } from './theme';
import { Touchable } from './touchable';

export interface StepperProps extends FieldProps {
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function Stepper(props: StepperProps) {
  const {
    label,
    hint,
    error,
    value,
    onChange,
    min = 0,
    max = Infinity,
    step = 1,
    formatValue = String,
  } = props;
  const { t } = useI18n();
  const { announce } = useDevice();

  function changeBy(delta: number) {
    const nextValue = Math.min(max, Math.max(min, value + delta));
    onChange(nextValue);
    announce(formatValue(nextValue));
  }

  return (
    <Stack gap="xs" role="group" aria-label={label}>
      <Row wrap>
        <Column minWidth={hint ? 120 : 72}>
          <Text direction="auto">{label}</Text>
          {hint ? (
            <Text variant="small" color="muted">
              {hint}
            </Text>
          ) : null}
        </Column>
        <Row gap="xs">
          <StepButton
            icon={Minus}
            label={t('common.decrease', { label })}
            disabled={value <= min}
            onPress={() => changeBy(-step)}
          />
          <Text bold align="center" style={styles.value}>
            {formatValue(value)}
          </Text>
          <StepButton
            icon={Plus}
            label={t('common.increase', { label })}
            disabled={value >= max}
            onPress={() => changeBy(step)}
          />
        </Row>
      </Row>
      <FieldError message={error} />
    </Stack>
  );
}

interface StepButtonProps {
  icon: IconSource;
  label: string;
  disabled: boolean;
  onPress: () => void;
}

function StepButton({ icon, label, disabled, onPress }: StepButtonProps) {
  const colors = useColors();
  const stateColors = disabled
    ? { borderColor: colors.sunken, backgroundColor: colors.sunken }
    : { borderColor: colors.outline, backgroundColor: colors.card };
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={[styles.button, stateColors]}>
      <Icon icon={icon} color={disabled ? 'outline' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 60, paddingHorizontal: spacing.xs, fontVariant: ['tabular-nums'] },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.controlBorder,
    borderRadius: radius.control,
  },
});
