import { translateError } from '@volunteer/core/errors';
import { decidePledge } from '@volunteer/core/pledges/decide-pledge';
import type { ItemNeed, Task } from '@volunteer/core/schemas/tasks';
import Minus from 'lucide-react-native/icons/minus';
import Package from 'lucide-react-native/icons/package';
import X from 'lucide-react-native/icons/x';
import { Fragment } from 'react';
import { useSetPledge } from '../../../data/tasks';
import { useNow } from '../../../data/use-now';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { FactRow } from '../../../ui/fact-row';
import { Divider, Row, Stack } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { Stepper } from '../../../ui/stepper';
import { Text } from '../../../ui/text';
import type { PledgeChoice } from './use-pledge-choice';

function ItemRow({ task, item, choice }: { task: Task; item: ItemNeed; choice: PledgeChoice }) {
  const { t } = useI18n();
  const now = useNow();
  const setPledge = useSetPledge(task.id);
  const canPledge = (quantity: number) => decidePledge({ task, item, quantity, now }).ok;
  const remaining = item.quantityNeeded - item.quantityPledged;
  const extraQuantity = choice.getExtraQuantity(item);
  const rejection = choice.getRejection(item);
  const remainingText =
    remaining > 0
      ? t('tasks.items.remaining', { remaining, needed: item.quantityNeeded })
      : t('tasks.items.covered');

  function renderReduceButton(label: string, quantity: number) {
    function reducePledge() {
      choice.setExtraQuantity(item, 0);
      return setPledge.run({ itemId: item.id, quantity });
    }
    return (
      <Button
        variant="quiet"
        icon={quantity === 0 ? X : Minus}
        label={label}
        accessibilityLabel={`${label}: ${item.name}`}
        onPress={reducePledge}
      />
    );
  }

  return (
    <Stack gap="sm">
      {extraQuantity > 0 || canPledge(item.myQuantity + 1) ? (
        <Stepper
          label={item.name}
          hint={item.myQuantity > 0 ? `${remainingText}. ${t('tasks.items.howManyMore')}` : remainingText}
          error={rejection && translateError(t, rejection)}
          value={extraQuantity}
          onChange={(quantity) => choice.setExtraQuantity(item, quantity)}
          // One step past the need is allowed, so that the limit is explained instead of silent.
          max={remaining + 1}
        />
      ) : (
        <FactRow icon={Package} text={item.name} direction="auto" hint={remainingText} />
      )}
      {item.myQuantity > 0 && (
        <Banner tone="success" message={t('tasks.items.mine', { quantity: item.myQuantity })}>
          {canPledge(0) && (
            <Row wrap gap="xl" style={{ rowGap: 0 }}>
              {item.myQuantity > 1 && renderReduceButton(t('tasks.items.oneFewer'), item.myQuantity - 1)}
              {renderReduceButton(t('tasks.items.withdraw'), 0)}
            </Row>
          )}
        </Banner>
      )}
      <ErrorBanner error={setPledge.error} />
    </Stack>
  );
}

export function ItemsSection({ task, choice }: { task: Task; choice: PledgeChoice }) {
  const { t } = useI18n();
  return (
    <Section title={t('tasks.items.title')}>
      <Card>
        {task.items.map((item, index) => (
          <Fragment key={item.id}>
            {index > 0 && <Divider />}
            <ItemRow task={task} item={item} choice={choice} />
          </Fragment>
        ))}
      </Card>
      {task.dropOff ? (
        <FactRow bold icon={Package} text={t('tasks.items.dropOff')}>
          <Text direction="auto">{task.dropOff}</Text>
        </FactRow>
      ) : null}
    </Section>
  );
}
