import { useFocusEffect, useIsFocused, useNavigation } from 'expo-router';
import { StackActions, usePreventRemove, useRoute } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useDevice } from '../device/use-device';
import { useI18n } from '../i18n/use-i18n';
import { ConfirmationCard } from './confirmation';
import { addLeaveInterceptor } from './leave-interceptors';
import { spacing, useColors } from './theme';

/** Asks before the user leaves a screen with unsaved input. To leave after saving, render a `Redirect` instead. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t, direction } = useI18n();
  const colors = useColors();
  const navigation = useNavigation();
  const route = useRoute();
  const isFocused = useIsFocused();
  const cancelButtonRef = useRef<View>(null);
  const [blockedNavigation, setBlockedNavigation] = useState<{ resume: () => void } | null>(null);

  const { blockUnload } = useDevice();
  useEffect(() => (hasChanges ? blockUnload() : undefined), [hasChanges, blockUnload]);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    // A covered form is revealed first, so that the user sees what the question is about. A copy of `action`
    // keeps the navigator's record of the screens that have already agreed to close.
    const routeKeys = navigation.getState()?.routes.map(({ key }) => key) ?? [];
    const coveringCount = routeKeys.length - 1 - routeKeys.indexOf(route.key);
    if (coveringCount > 0)
      navigation.dispatch({ ...action, ...StackActions.pop(coveringCount), target: undefined });
    // The screen that dispatched `action` may no longer exist.
    setBlockedNavigation({ resume: () => navigation.dispatch({ ...action, source: route.key }) });
  });

  useFocusEffect(
    useCallback(
      () => (hasChanges ? addLeaveInterceptor((resume) => setBlockedNavigation({ resume })) : undefined),
      [hasChanges],
    ),
  );

  if (!blockedNavigation || !isFocused) return null;
  const close = () => setBlockedNavigation(null);
  return (
    <Modal
      transparent
      aria-label={t('common.discard.question')}
      // Any earlier, and the modal would not record which control to return the focus to.
      onShow={() => cancelButtonRef.current?.focus()}
      onRequestClose={close}
    >
      <ScrollView style={{ backgroundColor: colors.scrim }} contentContainerStyle={styles.backdrop}>
        <View dir={direction} style={styles.dialog}>
          <ConfirmationCard
            danger
            question={t('common.discard.question')}
            message={t('common.discard.message')}
            confirmLabel={t('common.discard.confirm')}
            cancelLabel={t('common.discard.cancel')}
            onConfirm={blockedNavigation.resume}
            onCancel={close}
            cancelButtonRef={cancelButtonRef}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: { width: '100%', maxWidth: 420 },
});
