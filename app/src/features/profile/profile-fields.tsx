import { CATEGORIES } from '@volunteer/core/categories';
import { LANGUAGES } from '@volunteer/core/locales';
import {
  ALERT_PREFERENCES,
  TRAVEL_RADII_KM,
  type Me,
  type ProfileFormValues,
} from '@volunteer/core/schemas/account';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useController, type Control } from 'react-hook-form';
import { CATEGORY_ICONS } from '../../components/category-tile';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import {
  FormCheckbox,
  FormMultiSelectChips,
  FormRadioGroup,
  FormSingleSelectChips,
  FormTextField,
} from '../../ui/form/form-fields';
import { Divider, Stack } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { AvailabilityField } from './availability-field';

export function getProfileValues(user: Me): ProfileFormValues {
  const { radiusKm, languages, availability, interests, alertPreference, privacyAgreed } = user;
  return {
    displayName: user.displayName ?? '',
    postcode: user.postcode ?? '',
    radiusKm,
    languages,
    availability,
    interests,
    alertPreference,
    privacyAgreed,
  };
}

interface FieldsProps {
  control: Control<ProfileFormValues, unknown>;
}

/** Everything that profile setup requires. */
export function RequiredFields({ control }: FieldsProps) {
  const { t } = useI18n();
  return (
    <Card gap="lg">
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.profile.name')}
        hint={t('account.profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="postcode"
        label={t('account.profile.postcode')}
        hint={t('account.profile.postcodeHint')}
        autoComplete="postal-code"
        autoCapitalize="characters"
        autoCorrect={false}
        direction="ltr"
      />
      <Divider />
      <Stack gap="sm">
        <Text variant="small" color="muted">
          {t('account.profile.agreementReason')}
        </Text>
        <FormCheckbox
          control={control}
          name="privacyAgreed"
          label={t('account.profile.agreement')}
          hint={t('account.profile.agreementHint')}
        />
        <Button variant="quiet" icon={ShieldCheck} label={t('privacy.title')} href="/privacy" />
      </Stack>
    </Card>
  );
}

/** The matching preferences, each of which has a usable default. */
export function PreferenceFields({ control }: FieldsProps) {
  const { t } = useI18n();
  const { field: availability } = useController({ control, name: 'availability' });
  return (
    <Stack gap="xl">
      <FormSingleSelectChips
        control={control}
        name="radiusKm"
        label={t('account.profile.radius')}
        options={TRAVEL_RADII_KM.map((value) => ({
          value,
          label: t('account.profile.kilometres', { value }),
        }))}
      />
      <FormMultiSelectChips
        control={control}
        name="languages"
        label={t('account.profile.languages')}
        options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
      />

      <Section title={t('account.profile.availability')} hint={t('account.profile.availabilityHint')}>
        <AvailabilityField value={availability.value} onChange={availability.onChange} />
      </Section>

      <Section title={t('account.profile.helping')}>
        <FormMultiSelectChips
          control={control}
          name="interests"
          label={t('account.profile.interests')}
          hint={t('account.profile.interestsHint')}
          options={CATEGORIES.map((value) => ({
            value,
            label: t(`common.categories.${value}`),
            icon: CATEGORY_ICONS[value],
          }))}
        />
      </Section>

      <FormRadioGroup
        control={control}
        name="alertPreference"
        label={t('account.profile.alertPreference')}
        hint={t('account.profile.alertPreferenceHint')}
        options={ALERT_PREFERENCES.map((value) => ({ value, label: t(`account.alertPreferences.${value}`) }))}
      />
    </Stack>
  );
}
