import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDevice } from '../device/use-device';
import { useI18n } from '../i18n/use-i18n';

/**
 * Has a screen reader speak `message` whenever it changes. 'assertive' interrupts on a phone and does nothing
 * in a browser, where the message's element must have the alert role or take the focus.
 */
export function useAnnouncement(
  message: string | undefined,
  priority: 'polite' | 'assertive' = 'polite',
): void {
  const { announce } = useDevice();
  const navigation = use(NavigationContext);
  useEffect(() => {
    // The screens behind the visible one stay mounted.
    if (!message || navigation?.isFocused() === false) return;
    if (priority === 'polite') announce(message);
    else AccessibilityInfo.announceForAccessibility(message);
  }, [message, priority, announce, navigation]);
}

/** Announces the length of `list`, which changes out of sight as the user searches or filters. */
export function useResultCountAnnouncement(
  list: { items: readonly unknown[]; hasMore?: boolean } | undefined,
): void {
  const { t } = useI18n();
  const key = list?.hasMore ? 'common.partialResultCount' : 'common.resultCount';
  useAnnouncement(list && t(key, { total: list.items.length }));
}
