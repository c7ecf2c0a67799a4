import Angry from 'lucide-react-native/icons/angry';
import Frown from 'lucide-react-native/icons/frown';
import Laugh from 'lucide-react-native/icons/laugh';
import Meh from 'lucide-react-native/icons/meh';
import Smile from 'lucide-react-native/icons/smile';
import { StyleSheet } from 'react-native';
import { useI18n } from '../../i18n/use-i18n';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { RadioOptions } from '../../ui/radio-options';
import { Text } from '../../ui/text';
import { radius, sizes, spacing, useColors } from '../../ui/theme';

const RATINGS = [
  { value: 1, icon: Angry },
  { value: 2, icon: Frown },
  { value: 3, icon: Meh },
  { value: 4, icon: Smile },
  { value: 5, icon: Laugh },
] as const;

interface RatingFieldProps {
  value: number | undefined;
  onChange: (rating: number) => void;
  isInvalid: boolean;
}

export function RatingField({ value, onChange, isInvalid }: RatingFieldProps) {
  const { t } = useI18n();
  const colors = useColors();
  const label = t('myTasks.feedback.rating');
  const options = RATINGS.map((rating) => ({
    ...rating,
    label: t('myTasks.feedback.ratingLabel', {
      rating: rating.value,
      description: t(`myTasks.feedback.ratings.${rating.value}`),
    }),
  }));

  return (
    <Field label={label} error={isInvalid ? t('myTasks.feedback.ratingRequired') : undefined}>
      <RadioOptions
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        style={{ flexDirection: 'row', gap: spacing.sm }}
        getOptionStyle={(isSelected) => [
          styles.option,
          isSelected
            ? {
                borderWidth: sizes.controlBorder,
                borderColor: colors.primary,
                backgroundColor: colors.primarySoft,
              }
            : { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
        ]}
        renderOption={(option, isSelected) => (
          <>
            {option.icon && <Icon icon={option.icon} color={isSelected ? 'primary' : 'muted'} size={32} />}
            <Text bold={isSelected} color={isSelected ? 'primary' : 'text'}>
              {option.value}
            </Text>
          </>
        )}
      />
      <Row justify="space-between">
        <Text variant="small" color="muted">
          {t('myTasks.feedback.ratings.1')}
        </Text>
        <Text variant="small" color="muted">
          {t('myTasks.feedback.ratings.5')}
        </Text>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 80,
    paddingTop: spacing.sm,
    borderRadius: radius.control,
  },
});
