import type { Translator } from '@volunteer/core/messages/translator';
import { isolateText } from '@volunteer/core/text/bidi';
import { formatList } from '../i18n/format';

export function formatPledges(t: Translator, pledges: { name: string; quantity: number }[]): string {
  return formatList(
    t,
    pledges.map(({ name, quantity }) => `${quantity} × ${isolateText(name)}`),
  );
}
