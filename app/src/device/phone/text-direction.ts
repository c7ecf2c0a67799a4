import { getDirection, type Locale } from '@volunteer/core/locales';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import type { KeyValueStorage } from '../device';

const REQUESTED_DIRECTION_KEY = 'requested-direction';

/** React Native reads the layout direction once at launch, so a change needs a reload. */
export function applyTextDirection(storage: KeyValueStorage, locale: Locale): void {
  const direction = getDirection(locale);
  const isRtl = direction === 'rtl';
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);

  // Recording the request prevents a reload loop on a system that ignores it.
  const wasRequested = storage.get(REQUESTED_DIRECTION_KEY) === direction;
  storage.set(REQUESTED_DIRECTION_KEY, direction);
  if (I18nManager.isRTL !== isRtl && !wasRequested) void reloadAppAsync('Text direction changed');
}
