import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { useI18n } from '../i18n/use-i18n';
import { Button } from '../ui/button';
import { TextField, type TextFieldProps } from '../ui/text-field';

type SearchFieldProps = Pick<TextFieldProps, 'label' | 'hint' | 'value' | 'onChange'>;

export function SearchField(props: SearchFieldProps) {
  const { t } = useI18n();
  const inputRef = useRef<TextInput>(null);

  function clearSearch(): void {
    props.onChange('');
    inputRef.current?.focus();
  }

  return (
    <TextField
      {...props}
      ref={inputRef}
      inputMode="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      action={
        props.value === '' ? null : <Button variant="quiet" label={t('common.clear')} onPress={clearSearch} />
      }
    />
  );
}
