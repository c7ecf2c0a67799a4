import { useI18n } from '../i18n/use-i18n';
import { Row } from './layout';
import { Text } from './text';

/** A comma-separated line that wraps between `phrases` before it wraps inside one. */
export function Phrases({ phrases, bold = false }: { phrases: string[]; bold?: boolean }) {
  const { t } = useI18n();
  return (
    <Row wrap gap="none">
      {phrases.map((phrase, index) => (
        <Text key={phrase} bold={bold}>
          {index < phrases.length - 1 ? phrase + t('common.listSeparator') : phrase}
        </Text>
      ))}
    </Row>
  );
}
