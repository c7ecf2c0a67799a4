import { DirectionProvider } from '@radix-ui/react-direction';
import { Item, Root } from '@rn-primitives/radio-group';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useI18n } from '../i18n/use-i18n';
import { useDescriptionIds } from './field';
import type { Option } from './option';
import { Surface } from './touchable';

export interface SingleChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface RadioOptionsProps<Value> extends SingleChoiceProps<Value> {
  style?: ViewStyle;
  getOptionStyle: (isSelected: boolean) => StyleProp<ViewStyle>;
  renderOption: (option: Option<Value>, isSelected: boolean) => ReactNode;
}

/** The roles and keyboard handling that every single-choice control shares. */
export function RadioOptions<Value extends string | number>(props: RadioOptionsProps<Value>) {
  const { label, options, value, onChange, style, getOptionStyle, renderOption } = props;
  const { direction } = useI18n();
  const descriptionIds = useDescriptionIds();

  function selectOption(key: string) {
    const option = options.find((candidate) => String(candidate.value) === key);
    if (option && option.value !== value) onChange(option.value);
  }

  return (
    // In a browser Radix handles the arrow keys, and `Root` does not pass `dir` on to it.
    <DirectionProvider dir={direction}>
      <Root
        aria-label={label}
        aria-describedby={descriptionIds}
        dir={direction}
        value={String(value ?? '')}
        onValueChange={selectOption}
        style={style}
      >
        {options.map((option) => (
          <Item key={option.value} value={String(option.value)} asChild>
            <Surface
              aria-label={[option.label, option.hint].filter(Boolean).join(' ')}
              surfaceStyle={getOptionStyle(option.value === value)}
              // react-native-web treats the space bar as a press only on buttons.
              onKeyDown={(event) => {
                if (event.nativeEvent.key !== ' ') return;
                event.preventDefault();
                selectOption(String(option.value));
              }}
            >
              {renderOption(option, option.value === value)}
            </Surface>
          </Item>
        ))}
      </Root>
    </DirectionProvider>
  );
}
