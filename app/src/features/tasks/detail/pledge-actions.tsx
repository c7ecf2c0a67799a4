import { translateError } from '@volunteer/core/errors';
import { useI18n } from '../../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Text } from '../../../ui/text';
import type { PledgeChoice } from './use-pledge-choice';

/** The bottom bar when bringing items is the only thing left to commit to. */
export function PledgeBar({ choice }: { choice: PledgeChoice }) {
  const { t } = useI18n();
  const { extraCount, rejection, submit, submitError } = choice;
  return (
    <>
      {rejection ? (
        <Banner announced={false} message={translateError(t, rejection)} />
      ) : (
        <>
          <ErrorBanner error={submitError} />
          <Text>
            {extraCount > 0 ? t('tasks.items.summary', { count: extraCount }) : t('tasks.items.choose')}
          </Text>
        </>
      )}
      <Button
        variant="filled"
        label={t('tasks.items.bring')}
        disabled={extraCount === 0 || Boolean(rejection)}
        onPress={submit}
      />
    </>
  );
}

/** The alternative to "I'll do it" for someone who will bring the chosen items without helping. */
export function PledgeOnlyButton({ choice }: { choice: PledgeChoice }) {
  const { t } = useI18n();
  if (choice.extraCount === 0) return null;
  return (
    <>
      {!choice.rejection && <ErrorBanner error={choice.submitError} />}
      <Button
        label={t('tasks.items.bringOnly')}
        disabled={Boolean(choice.rejection)}
        onPress={choice.submit}
      />
    </>
  );
}
