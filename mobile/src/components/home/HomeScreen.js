import { useTranslation } from 'react-i18next'
import { getPostedOrdersQuery } from '@/src/api/orders'
import { PushPermissionBanner, RestrictionBanner } from '@/src/components/account/AccountBanners'
import { EmptyState } from '@/src/components/common/EmptyState'
import { Excavator } from '@/src/components/common/Excavator'
import { layoutStyles, Row } from '@/src/components/common/Layout'
import { Screen } from '@/src/components/common/Screen'
import { TabHeader } from '@/src/components/common/TabHeader'
import { Text } from '@/src/components/common/Text'
import { GroupedOrderList } from '@/src/components/orders/GroupedOrderList'
import { useActiveThenPastOrders } from '@/src/components/orders/useActiveThenPastOrders'
import { PostOrderButton } from '@/src/components/posting/PostOrderButton'
import limits from '@/src/config/limits.json'
import { colors } from '@/src/config/theme'
import { useIsCompactScreen } from '@/src/hooks/useIsCompactScreen'
import { flattenPages } from '@/src/utils/collections'

function PostingPrompt() {
  const { t } = useTranslation()
  const isCompactScreen = useIsCompactScreen()
  return (
    <>
      {!isCompactScreen && (
        <Row>
          <Text variant="title" color={colors.textOnHeader} style={layoutStyles.flexible}>
            {t('home.headline')}
          </Text>
          <Excavator width={112} isOnHeader />
        </Row>
      )}
      <PostOrderButton />
    </>
  )
}

export function HomeScreen() {
  const { t } = useTranslation()
  const query = useActiveThenPastOrders((phase) =>
    getPostedOrdersQuery({ phase, posterRole: 'client' }),
  )

  // The empty state has the illustration and the button itself.
  const isEmpty = query.data !== undefined && flattenPages(query.data).length === 0
  const header = <TabHeader>{!isEmpty && <PostingPrompt />}</TabHeader>

  return (
    <Screen isTab header={header} query={query}>
      <GroupedOrderList
        query={query}
        header={
          <>
            <RestrictionBanner />
            <PushPermissionBanner />
          </>
        }
        empty={
          <EmptyState
            title={t('home.emptyTitle')}
            text={t('home.emptyText', { radius: limits.DISPATCH_RADIUS_KM })}
          >
            <PostOrderButton />
          </EmptyState>
        }
      />
    </Screen>
  )
}
