import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { colors, spacing } from '@/src/config/theme'
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh'
import { flattenPages } from '@/src/utils/collections'
import { TextButton } from './Button'
import { Column } from './Layout'
import { QueryFallback } from './QueryFallback'

// A new first row must come into view, not stay hidden above the previous one.
const SCROLL_ANCHORING = { disabled: true }

function Separator() {
  return <View style={styles.separator} />
}

function getItemId(item) {
  return item.id
}

function NextPageStatus({ query }) {
  const { t } = useTranslation()
  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={colors.textMuted} accessibilityLabel={t('states.loading')} />
  }
  if (!query.isFetchNextPageError) return null
  return <TextButton label={t('states.loadMore')} onPress={query.fetchNextPage} />
}

/** An infinite query as a list, with every state. `items` replaces the query's own items. */
export function PagedList({ query, items, header, footer, empty, onRefresh, ...listProps }) {
  const refreshProps = usePullToRefresh(onRefresh ?? query.refetch)

  function loadNextPage() {
    // A refresh that is under way finishes first, or it would be cancelled.
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false })
  }

  return (
    <FlashList
      data={items ?? flattenPages(query.data)}
      keyExtractor={getItemId}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        header && (
          <Column gap="md">
            {header}
            {/* Gives a gap after the header, and none when it renders nothing. */}
            <View />
          </Column>
        )
      }
      ListEmptyComponent={query.data ? empty : <QueryFallback query={query} />}
      ListFooterComponent={
        <Column gap="md" style={styles.footer}>
          <NextPageStatus query={query} />
          {footer}
        </Column>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...refreshProps}
      {...listProps}
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  footer: { paddingTop: spacing.md },
  separator: { height: spacing.md },
})
