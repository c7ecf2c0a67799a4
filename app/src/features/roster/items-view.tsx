import { sortByName } from '@volunteer/core/reports/register-table';
import type { RosterNeed, RosterPledge } from '@volunteer/core/schemas/roster';
import { isolateText } from '@volunteer/core/text/bidi';
import { useState } from 'react';
import { useSetPledgeReceived } from '../../data/roster';
import { useI18n } from '../../i18n/use-i18n';
import { Card } from '../../ui/card';
import { Checkbox } from '../../ui/checkbox';
import { Divider, Stack } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { ProgressRow } from './progress-row';

export function sumReceivedQuantity(pledges: RosterPledge[]): number {
  return pledges.reduce((sum, pledge) => sum + (pledge.received ? pledge.quantity : 0), 0);
}

function PledgeCheckbox({ taskId, pledge }: { taskId: string; pledge: RosterPledge }) {
  const { t } = useI18n();
  const setReceived = useSetPledgeReceived(taskId, pledge.id);
  const [requestedValue, setRequestedValue] = useState(false);

  function handleChange(received: boolean): void {
    if (setReceived.isBusy) return;
    setRequestedValue(received);
    void setReceived.run(received);
  }

  return (
    <Checkbox
      label={isolateText(pledge.displayName)}
      hint={t('roster.items.quantity', { quantity: pledge.quantity })}
      error={setReceived.errorMessage}
      value={setReceived.isBusy ? requestedValue : pledge.received}
      onChange={handleChange}
    />
  );
}

function NeedCard({ taskId, need }: { taskId: string; need: RosterNeed }) {
  const { t, locale } = useI18n();
  return (
    <Card accessibilityLabel={need.name}>
      <Text variant="heading" headingLevel={2} direction="auto">
        {need.name}
      </Text>
      <ProgressRow
        label={t('roster.items.pledged')}
        value={need.quantityPledged}
        total={need.quantityNeeded}
      />
      {need.pledges.length > 0 && (
        <ProgressRow
          label={t('roster.items.received')}
          value={sumReceivedQuantity(need.pledges)}
          total={need.quantityPledged}
        />
      )}
      <Divider />
      <Stack gap="none">
        <Text variant="small" color="muted">
          {t(need.pledges.length > 0 ? 'roster.items.hint' : 'roster.items.noPledges')}
        </Text>
        {sortByName(need.pledges, locale).map((pledge) => (
          <PledgeCheckbox key={pledge.id} taskId={taskId} pledge={pledge} />
        ))}
      </Stack>
    </Card>
  );
}

export function ItemsView({ taskId, itemNeeds }: { taskId: string; itemNeeds: RosterNeed[] }) {
  return itemNeeds.map((need) => <NeedCard key={need.id} taskId={taskId} need={need} />);
}

/** The result of a search: `itemNeeds` hold only the pledges that match, so there are no totals. */
export function MatchingPledges({ taskId, itemNeeds }: { taskId: string; itemNeeds: RosterNeed[] }) {
  const { locale } = useI18n();
  return itemNeeds.map((need) => (
    <Section key={need.id} title={isolateText(need.name)}>
      <Card gap="none" accessibilityLabel={need.name}>
        {sortByName(need.pledges, locale).map((pledge) => (
          <PledgeCheckbox key={pledge.id} taskId={taskId} pledge={pledge} />
        ))}
      </Card>
    </Section>
  ));
}
