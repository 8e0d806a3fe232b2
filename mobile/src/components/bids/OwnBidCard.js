import { router } from 'expo-router'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/src/components/common/Badge'
import { Card } from '@/src/components/common/Card'
import { Column, Row } from '@/src/components/common/Layout'
import { Heading, MutedText, Text } from '@/src/components/common/Text'
import { OrderTypeBadge } from '@/src/components/orders/OrderBadges'
import { OrderHeadline } from '@/src/components/orders/OrderSummary'
import { BID_STATE_TONES } from '@/src/constants/orders'
import { formatWon } from '@/src/utils/formatNumbers'

function BidStateBadge({ state }) {
  const { t } = useTranslation()
  return <Badge label={t(`bids.states.${state}`)} tone={BID_STATE_TONES[state]} />
}

function getOutcomeKey(order) {
  if (order.ownBid.state !== 'lost') return `bids.outcomes.${order.ownBid.state}`
  return ['cancelled', 'expired'].includes(order.state)
    ? `order.headlines.${order.state}`
    : 'bids.outcomes.lost'
}

/** The operator's bid on Order detail. */
export function OwnBidCard({ order }) {
  const { t } = useTranslation()
  const { state, amountKrw, note } = order.ownBid
  return (
    <Card>
      <Row isSpread wraps>
        <Row wraps>
          <Heading variant="strong">{t('bids.own')}</Heading>
          <BidStateBadge state={state} />
        </Row>
        <Text variant="title">{formatWon(amountKrw)}</Text>
      </Row>
      <Column gap="xs">
        {note !== '' && <Text variant="secondary">“{note}”</Text>}
        <MutedText>{t(getOutcomeKey(order))}</MutedText>
      </Column>
    </Card>
  )
}

/** The operator's bid in My jobs. */
export const OwnBidListCard = memo(function OwnBidListCard({ bid }) {
  // The formatted amount and machine follow the language.
  useTranslation()
  return (
    <Card onPress={() => router.push(`/orders/${bid.orderId}`)}>
      <Row isSpread wraps>
        <Row wraps>
          <OrderTypeBadge type={bid.order.type} />
          <BidStateBadge state={bid.state} />
        </Row>
        <Text variant="heading">{formatWon(bid.amountKrw)}</Text>
      </Row>
      <OrderHeadline order={bid.order} />
    </Card>
  )
})
