import { useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { getOrderQuery } from '@/src/api/orders'
import { Avatar } from '@/src/components/common/Avatar'
import { Badge } from '@/src/components/common/Badge'
import { Button, IconButton } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { Column, Divider, layoutStyles, Row } from '@/src/components/common/Layout'
import { Text } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { startRepeatOrder } from '@/src/components/posting/startPosting'
import { UserName } from '@/src/components/profiles/UserName'
import { spacing } from '@/src/config/theme'
import { UNASSIGNED_STATES, UNDERWAY_STATES } from '@/src/constants/orders'
import { useAction } from '@/src/hooks/useAction'
import { formatWon } from '@/src/utils/formatNumbers'
import { getOrderPrice } from '@/src/utils/formatOrders'
import { hasOpenNoShow } from '@/src/utils/orderStatus'
import { InlineCountdown } from './Countdown'
import { OrderStateBadge, OrderTypeBadge } from './OrderBadges'
import { OrderHeadline } from './OrderSummary'

function CounterpartRow({ order }) {
  const { t } = useTranslation()
  return (
    <Row style={styles.counterpart}>
      <Avatar name={order.counterpart.displayName} size={36} />
      <Column isFlexible>
        <UserName user={order.counterpart} variant="strong" />
      </Column>
      <IconButton
        icon="chatbubble-ellipses-outline"
        label={t('chat.title')}
        onPress={() => router.push(`/chat/${order.threadId}`)}
      />
    </Row>
  )
}

function PastOrderActions({ order, canRepeat }) {
  const { t } = useTranslation()
  const queryClient = useQueryClient()
  // The list omits the description and the access note, which the new draft needs.
  const repeating = useAction(() => queryClient.fetchQuery(getOrderQuery(order.id)), {
    onSuccess: startRepeatOrder,
    showsErrorToast: true,
  })
  return (
    <Row style={styles.actions}>
      {order.isRatingDue && (
        <Button
          label={t('rating.rate')}
          icon="star"
          variant="dark"
          isCompact
          style={layoutStyles.flexible}
          onPress={() => router.push(`/orders/${order.id}/rate`)}
        />
      )}
      {canRepeat && (
        <Button
          label={t('order.postAgain')}
          variant="outline"
          isCompact
          isWrite
          isLoading={repeating.isPending}
          style={layoutStyles.flexible}
          onPress={repeating.run}
        />
      )}
    </Row>
  )
}

/** An order in which the user is a party. `canRepeat` offers "Post again" once it has closed. */
export const OrderCard = memo(function OrderCard({ order, canRepeat }) {
  const { t } = useTranslation()
  const priceKrw = getOrderPrice(order)
  const isRepeatable = canRepeat && !order.isLinkedHandover
  const isUnderway = UNDERWAY_STATES.includes(order.state)
  const isClosed = !isUnderway && !UNASSIGNED_STATES.includes(order.state)

  return (
    <Card isFlush>
      <Touchable onPress={() => router.push(`/orders/${order.id}`)} style={styles.body}>
        <Row isSpread wraps>
          <Row wraps>
            <OrderTypeBadge type={order.type} />
            {order.state === 'bidding' && <InlineCountdown order={order} />}
            {isClosed && <OrderStateBadge state={order.state} />}
            {hasOpenNoShow(order) && <Badge tone="danger" label={t('noShow.badge')} />}
            {order.isHandedOver && <Badge tone="info" label={t('handover.handedOverBadge')} />}
            {order.isLinkedHandover && <Badge tone="info" label={t('handover.title')} />}
          </Row>
          {priceKrw ? <Text variant="heading">{formatWon(priceKrw)}</Text> : null}
          {order.state === 'bidding' && (
            <Badge
              label={t('bids.count', { count: order.bidCount })}
              tone={order.bidCount > 0 ? 'success' : 'neutral'}
            />
          )}
        </Row>
        <OrderHeadline order={order} />
      </Touchable>
      {isUnderway && (
        <>
          <Divider />
          <CounterpartRow order={order} />
        </>
      )}
      {isClosed && (order.isRatingDue || isRepeatable) && (
        <PastOrderActions key={order.id} order={order} canRepeat={isRepeatable} />
      )}
    </Card>
  )
})

const styles = StyleSheet.create({
  body: { padding: spacing.lg, gap: spacing.sm },
  counterpart: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})
