import type { Category } from '@volunteer/core/categories';
import BookOpen from 'lucide-react-native/icons/book-open';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import Coffee from 'lucide-react-native/icons/coffee';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import Trees from 'lucide-react-native/icons/trees';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from '../ui/icon';
import { radius, sizes, useColors } from '../ui/theme';

export const CATEGORY_ICONS: Record<Category, IconSource> = {
  quran: BookOpen,
  hall_cleaning: BrushCleaning,
  children_science: FlaskConical,
  children_outdoor: Trees,
  bazaar_cooking: CookingPot,
  stall: Store,
  student_breakfast: Coffee,
  neighbour_help: House,
};

export function CategoryTile({ category }: { category: Category }) {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors.fruitSoft }]}>
      <Icon icon={CATEGORY_ICONS[category]} color="fruit" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.control,
  },
});
