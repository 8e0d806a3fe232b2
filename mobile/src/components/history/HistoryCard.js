import { router } from 'expo-router'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/src/components/common/Badge'
import { Card } from '@/src/components/common/Card'
import { Column, Divider, Row } from '@/src/components/common/Layout'
import { MutedText, Text } from '@/src/components/common/Text'
import { OrderTypeBadge } from '@/src/components/orders/OrderBadges'
import { OrderHeadline } from '@/src/components/orders/OrderSummary'
import { Stars } from '@/src/components/ratings/Stars'
import { formatWon } from '@/src/utils/formatNumbers'

function RatingCell({ label, rating, missingText }) {
  return (
    <Column isFlexible gap="xs">
      <MutedText variant="caption">{label}</MutedText>
      {rating ? <Stars stars={rating.stars} /> : <Text variant="label">{missingText}</Text>}
    </Column>
  )
}

export const HistoryCard = memo(function HistoryCard({ order, showsPayment }) {
  const { t } = useTranslation()
  return (
    <Card onPress={() => router.push(`/orders/${order.id}`)}>
      <Row isSpread wraps>
        <Row wraps>
          <OrderTypeBadge type={order.type} />
          {showsPayment && (
            <Badge
              label={t(order.paidAt ? 'history.paid' : 'history.unpaid')}
              tone={order.paidAt ? 'success' : 'danger'}
            />
          )}
        </Row>
        <Text variant="heading">{formatWon(order.totalKrw)}</Text>
      </Row>
      <OrderHeadline order={order} />
      <Divider />
      <Row>
        <RatingCell
          label={t('rating.given')}
          rating={order.ratingGiven}
          missingText={order.isRatingDue ? t('history.notRated') : '–'}
        />
        <RatingCell label={t('rating.received')} rating={order.ratingReceived} missingText="–" />
      </Row>
    </Card>
  )
})
