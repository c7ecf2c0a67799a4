import { useI18n } from '../i18n/use-i18n';
import { Card } from '../ui/card';
import { DateFruit } from '../ui/date-fruit';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

const MAX_FRUIT_COUNT = 5;

/** A number of dates, drawn and in words, and who can see them. */
export function DatesCard({ count, large = false }: { count: number; large?: boolean }) {
  const { t } = useI18n();
  return (
    <Card tone="fruit" gap="sm">
      <Row wrap>
        <Row gap="none">
          {Array.from({ length: Math.min(count, MAX_FRUIT_COUNT) }, (_, index) => (
            <DateFruit key={index} size={large ? 50 : 40} />
          ))}
        </Row>
        <Text variant={large ? 'display' : 'title'} color="fruit">
          {t('dates.count', { count })}
        </Text>
      </Row>
      <Text color="muted">{t('dates.privateNote')}</Text>
    </Card>
  );
}
