import { getDirection } from '@volunteer/core/locales';
import { parseTime } from '@volunteer/core/time/parse-time';
import type { TimePickerProps } from '../../device';
import { ParsedInput } from './parsed-input';

function parseText(text: string) {
  const result = parseTime(text);
  return result.ok ? { ...result, value: result.time } : result;
}

/** Replaces `<input type="time">`, which follows the browser's locale instead of the app's. */
export function TimePicker(props: TimePickerProps) {
  return (
    <ParsedInput
      {...props}
      valueText={props.value ?? ''}
      parseText={parseText}
      inputProps={{
        inputMode: 'numeric',
        placeholder: '--:--',
        selectTextOnFocus: true,
        dir: 'ltr',
        style: { textAlign: getDirection(props.locale) === 'rtl' ? 'right' : 'left' },
      }}
    />
  );
}
