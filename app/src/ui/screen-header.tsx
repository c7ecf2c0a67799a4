import { useRouter, type Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '../i18n/use-i18n';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { ScreenContext } from './screen-context';
import { Text } from './text';
import { spacing } from './theme';
import { Touchable } from './touchable';

const MAX_DISPLAY_TITLE_LENGTH = 40;
const LONG_WORD = /\S{15}/;

/** At the display size on a small phone, such a title would fill half the screen or break inside a word. */
function isLongTitle(title: string): boolean {
  return title.length > MAX_DISPLAY_TITLE_LENGTH || LONG_WORD.test(title);
}

/** Returns a function that goes back, or opens `fallbackHref` when a deep link left no history. */
export function useGoBack(fallbackHref: Href): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallbackHref));
}

export function BackButton({ fallbackHref, onPress }: { fallbackHref: Href; onPress?: () => void }) {
  const { t } = useI18n();
  const goBack = useGoBack(fallbackHref);
  return (
    <Touchable onPress={onPress ?? goBack} style={styles.backButton}>
      <Icon icon={ArrowLeft} color="primary" />
      <Text bold color="primary">
        {t('common.back')}
      </Text>
    </Touchable>
  );
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Content above the title, such as a category or an illustration. */
  overline?: ReactNode;
  /** Quiet buttons at the end of the title's line. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, overline, actions }: ScreenHeaderProps) {
  const { placement, headerActions, banner } = use(ScreenContext);
  const isPane = placement === 'pane';
  return (
    <Stack>
      {overline}
      <Stack gap="xs">
        {/* When the line is too short, a tab's shortcuts keep their corner and the title goes below them. */}
        <Row justify="space-between" style={{ flexWrap: headerActions ? 'wrap-reverse' : 'wrap' }}>
          <Text
            variant={isPane || isLongTitle(title) ? 'title' : 'display'}
            headingLevel={isPane ? 2 : 1}
            direction="auto"
          >
            {title}
          </Text>
          {actions}
          {headerActions}
        </Row>
        {subtitle ? <Text color="muted">{subtitle}</Text> : null}
      </Stack>
      {banner}
    </Stack>
  );
}

const styles = StyleSheet.create({
  backButton: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingEnd: spacing.lg,
  },
});
