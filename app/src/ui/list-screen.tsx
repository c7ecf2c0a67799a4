import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useI18n } from '../i18n/use-i18n';
import { ErrorBanner } from './banner';
import { Button } from './button';
import { DeferredUpdates } from './deferred';
import { Stack } from './layout';
import { ScreenFrame, useIsFooterFixed, type ScreenFrameProps } from './screen-frame';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { ErrorState, LoadingState } from './states';
import { Text } from './text';
import { spacing } from './theme';
import { useScrollProps } from './use-scroll-props';

const VISIBLE_HEADER_HEIGHT = 320;

/** The result of `useApiList`. */
interface PagedList<Item> {
  /** Undefined until the first page has loaded. */
  data: unknown;
  items: readonly Item[];
  error: unknown;
  refresh: () => unknown;
  hasMore?: boolean;
  loadMore?: () => void;
  isLoadingMore?: boolean;
  loadMoreError?: unknown;
}

interface ListScreenProps<Item> extends ScreenFrameProps, ScreenHeaderProps {
  list: PagedList<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** A heading appears wherever this value differs from the previous item's. */
  getHeading?: (item: Item) => string;
  /** An `EmptyState`. */
  empty: ReactNode;
  /** Content after the last page. */
  end?: ReactNode;
  /** When this changes, scrolls the first items into view from under a tall header. */
  scrollToItemsKey?: string;
  /** Content above the list, such as filters. */
  children?: ReactNode;
}

/** A screen that pages through `list` and mounts only the items near the viewport. */
export function ListScreen<Item>(props: ListScreenProps<Item>) {
  const { list, getKey, renderItem, getHeading, empty, end, scrollToItemsKey, children, ...screenProps } =
    props;
  const { data, items, error, refresh, hasMore, loadMore, isLoadingMore, loadMoreError } = list;
  const { t } = useI18n();
  const scrollProps = useScrollProps({ wide: screenProps.wide, onRefresh: refresh });
  const isFooterFixed = useIsFooterFixed();

  const listRef = useRef<FlatList<Item>>(null);
  const headerHeightRef = useRef(0);
  const hasData = Boolean(data);
  useEffect(() => {
    if (!scrollToItemsKey || !hasData) return;
    listRef.current?.scrollToOffset({ offset: Math.max(0, headerHeightRef.current - VISIBLE_HEADER_HEIGHT) });
  }, [scrollToItemsKey, hasData]);

  function renderRow({ item, index }: { item: Item; index: number }) {
    const previousItem = items[index - 1];
    const heading = getHeading?.(item);
    const isFirstOfGroup = previousItem === undefined || getHeading?.(previousItem) !== heading;
    return (
      <DeferredUpdates>
        <Stack style={styles.row}>
          {heading && isFirstOfGroup ? (
            <Text variant="heading" headingLevel={2} style={styles.heading}>
              {heading}
            </Text>
          ) : null}
          {renderItem(item)}
        </Stack>
      </DeferredUpdates>
    );
  }

  function renderStatus() {
    if (!data) return error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />;
    if (!hasMore) return items.length === 0 ? empty : end;
    if (loadMoreError) return <ErrorBanner error={loadMoreError} onRetry={loadMore} />;
    return <Button label={t('common.showMore')} busy={isLoadingMore} onPress={loadMore} />;
  }

  return (
    <ScreenFrame {...screenProps}>
      <FlatList
        {...scrollProps}
        ref={listRef}
        data={items}
        keyExtractor={getKey}
        renderItem={renderRow}
        // About one phone screen of cards at a time, so that no render delays a tap for long.
        initialNumToRender={3}
        maxToRenderPerBatch={4}
        windowSize={5}
        // Android's default detaches clipped views, which takes the focus from a text field in the header.
        removeClippedSubviews={false}
        onEndReached={loadMoreError ? undefined : loadMore}
        // One screen ahead, or the Tab key would leave the list before the next page arrives.
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <Stack gap="lg" onLayout={(event) => (headerHeightRef.current = event.nativeEvent.layout.height)}>
            <ScreenHeader {...screenProps} />
            {children}
            {/* After the items it would be out of reach, because scrolling there loads another page. */}
            {!isFooterFixed && screenProps.footer}
          </Stack>
        }
        ListFooterComponent={<Stack style={styles.row}>{renderStatus()}</Stack>}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
  heading: { paddingTop: spacing.sm },
});
