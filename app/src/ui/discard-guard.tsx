import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useDevice } from '../device/use-device';
import { useI18n } from '../i18n/use-i18n';
import { ConfirmationCard } from './confirmation';
import { addLeaveInterceptor } from './leave-interceptors';
import { spacing, useColors } from './theme';

/**
 * Asks before the user leaves a screen with unsaved input. `router.replace` and `router.dismissTo` are
 * never intercepted, so use one of them to leave after saving.
 */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t, direction } = useI18n();
  const colors = useColors();
  const navigation = useNavigation();
  const cancelButtonRef = useRef<View>(null);
  const [blockedNavigation, setBlockedNavigation] = useState<{ resume: () => void } | null>(null);

  const { blockUnload } = useDevice();
  useEffect(() => (hasChanges ? blockUnload() : undefined), [hasChanges, blockUnload]);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (action.type === 'REPLACE' || action.type === 'POP_TO') navigation.dispatch(action);
    else setBlockedNavigation({ resume: () => navigation.dispatch(action) });
  });

  useFocusEffect(
    useCallback(
      () => (hasChanges ? addLeaveInterceptor((resume) => setBlockedNavigation({ resume })) : undefined),
      [hasChanges],
    ),
  );

  if (!blockedNavigation) return null;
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
