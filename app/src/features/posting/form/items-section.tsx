import { MAX_ITEM_COUNT } from '@volunteer/core/tasks/limits';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray } from 'react-hook-form';
import { useI18n } from '../../../i18n/use-i18n';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { FormTextField } from '../../../ui/form/form-fields';
import { Section } from '../../../ui/section';
import { fillTranslations, toItemValues } from './form-values';
import { TranslationFields } from './translation-fields';
import type { TaskForm } from './use-task-form';

export function ItemsSection({ form, hint }: { form: TaskForm; hint: string }) {
  const { t } = useI18n();
  // The default key name, `id`, would hide each item's own id.
  const {
    fields: items,
    append,
    remove,
  } = useFieldArray({ control: form.control, name: 'items', keyName: 'key' });
  const hasDropOff = items.length > 0 || Boolean(form.formState.defaultValues?.dropOff);

  function removeItem(index: number) {
    remove(index);
    if (items.length === 1) form.changeValues({ dropOff: '', dropOffTranslations: fillTranslations() });
  }

  return (
    <Section title={t('posting.form.items')} hint={items.length > 0 ? hint : undefined}>
      {items.map(({ key, id }, index) => (
        <ItemCard
          key={key}
          form={form}
          index={index}
          quantityPledged={form.stored?.items.find((stored) => stored.id === id)?.quantityPledged ?? 0}
          onRemove={() => removeItem(index)}
        />
      ))}
      {items.length < MAX_ITEM_COUNT && (
        <Button
          icon={Plus}
          label={t('posting.form.addItem')}
          onPress={() => append(toItemValues({ name: '', quantityNeeded: 1 }))}
        />
      )}
      {hasDropOff && (
        <Card>
          <FormTextField control={form.control} name="dropOff" label={t('posting.form.dropOff')} />
          <TranslationFields form={form} fields={[{ name: 'dropOff', label: t('posting.form.dropOff') }]} />
        </Card>
      )}
    </Section>
  );
}

interface ItemCardProps {
  form: TaskForm;
  index: number;
  quantityPledged: number;
  onRemove: () => void;
}

function ItemCard({ form, index, quantityPledged, onRemove }: ItemCardProps) {
  const { t } = useI18n();
  const label = t('posting.form.itemName', { number: index + 1 });
  return (
    <Card accessibilityLabel={label}>
      <FormTextField control={form.control} name={`items.${index}.name`} label={label} />
      <FormTextField
        control={form.control}
        name={`items.${index}.quantityNeeded`}
        label={t('posting.form.itemQuantity')}
        hint={quantityPledged > 0 ? t('posting.form.itemPledged', { pledged: quantityPledged }) : undefined}
        inputMode="numeric"
        selectTextOnFocus
      />
      <TranslationFields form={form} fields={[{ name: `items.${index}.name`, label }]} />
      {quantityPledged === 0 && (
        <Button
          variant="quiet"
          icon={Trash}
          label={t('posting.form.removeItem', { number: index + 1 })}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}
