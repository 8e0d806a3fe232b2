import { useLocalSearchParams } from 'expo-router'
import { getOrderQuery } from '@/src/api/orders'
import { StackHeader } from '@/src/components/common/Header'
import { FallbackScreen, getVisibleData } from '@/src/components/common/QueryFallback'
import { useAccount } from '@/src/hooks/useAccount'
import { useScreenQuery } from '@/src/hooks/useScreenQuery'

/** @returns {'poster' | 'operator' | 'visitor'} */
function getViewer(order, userId) {
  if (order.posterId === userId) return 'poster'
  return order.assignedOperatorId === userId ? 'operator' : 'visitor'
}

/** Loads the route's order, and renders `Content` with `order`, `viewer` and `query`. */
export function OrderScreenLoader({ title, Content }) {
  const { orderId } = useLocalSearchParams()
  const account = useAccount()
  const query = useScreenQuery(getOrderQuery(orderId))
  const order = getVisibleData(query)

  if (!order) return <FallbackScreen header={<StackHeader title={title} />} query={query} />
  return (
    <Content key={order.id} order={order} viewer={getViewer(order, account.id)} query={query} />
  )
}
