import { CATEGORIES, type Category } from '@volunteer/core/categories';
import { StyleSheet } from 'react-native';
import { CategoryTile } from '../../components/category-tile';
import { useI18n } from '../../i18n/use-i18n';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function CategoryGrid({ onSelect }: { onSelect: (category: Category) => void }) {
  const { t } = useI18n();
  const colors = useColors();
  return (
    <Row wrap gap="md" align="stretch">
      {CATEGORIES.map((category) => (
        <Column key={category} minWidth={135}>
          <Touchable
            onPress={() => onSelect(category)}
            style={[styles.cell, { backgroundColor: colors.card, borderColor: colors.line }]}
          >
            <CategoryTile category={category} />
            <Text bold>{t(`common.categories.${category}`)}</Text>
          </Touchable>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, borderWidth: 1, borderRadius: radius.card },
});
