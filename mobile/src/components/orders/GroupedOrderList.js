import { useTranslation } from 'react-i18next'
import { PagedList } from '@/src/components/common/PagedList'
import { SectionTitle } from '@/src/components/common/SectionTitle'
import { useAccount } from '@/src/hooks/useAccount'
import { flattenPages } from '@/src/utils/collections'
import { OrderCard } from './OrderCard'

const STATES_BY_GROUP = {
  working: ['in_progress'],
  searching: ['open', 'bidding'],
  assigned: ['assigned'],
  past: ['completed', 'cancelled', 'expired'],
}

/** The orders of each group after a title row. `hasMore` hides counts that may be incomplete. */
function buildRows(orders, hasMore) {
  return Object.entries(STATES_BY_GROUP).flatMap(([group, states]) => {
    const groupOrders = orders.filter((order) => states.includes(order.state))
    if (groupOrders.length === 0) return []
    const isComplete = !hasMore || (group !== 'past' && orders.some((order) => order.closedAt))
    return [{ id: group, group, count: isComplete ? groupOrders.length : 0 }, ...groupOrders]
  })
}

export function GroupedOrderList({ query, orders = flattenPages(query.data), ...listProps }) {
  const { t } = useTranslation()
  const { id: userId, restrictedUntil } = useAccount()

  function renderRow({ item }) {
    if (item.group)
      return <SectionTitle title={t(`order.groups.${item.group}`)} count={item.count} />
    return <OrderCard order={item} canRepeat={item.posterId === userId && !restrictedUntil} />
  }

  return (
    <PagedList
      query={query}
      items={buildRows(orders, query.hasNextPage)}
      getItemType={(item) => (item.group ? 'title' : 'order')}
      renderItem={renderRow}
      {...listProps}
    />
  )
}
