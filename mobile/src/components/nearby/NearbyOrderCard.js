import { router } from 'expo-router'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/src/components/common/Card'
import { MachineThumbnail } from '@/src/components/common/Excavator'
import { Icon } from '@/src/components/common/Icon'
import { Column, Divider, Row } from '@/src/components/common/Layout'
import { Age, Schedule } from '@/src/components/common/RelativeTime'
import { MutedText, Text } from '@/src/components/common/Text'
import { InlineCountdown } from '@/src/components/orders/Countdown'
import { OrderTypeBadge } from '@/src/components/orders/OrderBadges'
import { colors } from '@/src/config/theme'
import { formatDistance, formatWon } from '@/src/utils/formatNumbers'
import { formatMachine } from '@/src/utils/formatOrders'

export const NearbyOrderCard = memo(function NearbyOrderCard({ order }) {
  const { t } = useTranslation()
  const amountKrw = order.priceKrw ?? order.ownBidAmountKrw
  return (
    <Card onPress={() => router.push(`/orders/${order.id}`)}>
      <Row isSpread wraps>
        <Row wraps>
          <OrderTypeBadge type={order.type} />
          {order.biddingEndsAt ? (
            <InlineCountdown order={order} />
          ) : (
            <MutedText>
              <Age instant={order.createdAt} />
            </MutedText>
          )}
        </Row>
        <Row gap="xs">
          <Icon name="navigate" size={14} color={colors.textMuted} />
          <Text variant="strong">{formatDistance(order.distanceKm)}</Text>
        </Row>
      </Row>
      <Row>
        <Column isFlexible>
          <Text variant="heading">
            <Schedule order={order} />
          </Text>
          <MutedText>{order.areaName}</MutedText>
        </Column>
        <MachineThumbnail bucketClass={order.bucketClass} />
      </Row>
      <Divider />
      <Row isSpread wraps>
        <Text variant="label">{formatMachine(order)}</Text>
        {amountKrw ? (
          <Row>
            <MutedText>{t(order.priceKrw ? 'order.perDay' : 'bids.own')}</MutedText>
            <Text variant="title">{formatWon(amountKrw)}</Text>
          </Row>
        ) : (
          <Text variant="heading">{t('order.states.bidding')}</Text>
        )}
      </Row>
    </Card>
  )
})
