import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';

interface PickerSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The iOS pickers need about 320 points, which is wider than a field in a two-column row. */
export function PickerSheet({ title, onClose, children }: PickerSheetProps) {
  const { t } = useI18n();
  const colors = useColors();
  return (
    <Modal animationType="slide" presentationStyle="formSheet" onRequestClose={onClose}>
      <ScrollView style={{ backgroundColor: colors.page }} contentContainerStyle={styles.content}>
        <Text variant="title" headingLevel={1}>
          {title}
        </Text>
        <View style={styles.picker}>{children}</View>
        <Button variant="filled" label={t('common.done')} onPress={onClose} />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
  picker: { alignItems: 'center' },
});
