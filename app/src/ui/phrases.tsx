import { useI18n } from '../i18n/use-i18n';
import { Row } from './layout';
import { Text } from './text';
import type { ColorName, TextVariant } from './theme';

interface PhrasesProps {
  phrases: string[];
  /** Defaults to the language's comma. */
  separator?: string;
  bold?: boolean;
  variant?: TextVariant;
  color?: ColorName;
}

/** A line that wraps between `phrases` before it wraps inside one. */
export function Phrases({ phrases, separator, ...textProps }: PhrasesProps) {
  const { t } = useI18n();
  return (
    <Row wrap gap="none">
      {phrases.map((phrase, index) => (
        <Text key={phrase} {...textProps}>
          {index < phrases.length - 1 ? phrase + (separator ?? t('common.listSeparator')) : phrase}
        </Text>
      ))}
    </Row>
  );
}
