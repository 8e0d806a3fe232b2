import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { MachineThumbnail } from '@/src/components/common/Excavator'
import { Column, Row } from '@/src/components/common/Layout'
import { Schedule } from '@/src/components/common/RelativeTime'
import { MutedText, Text } from '@/src/components/common/Text'
import { colors, radii, spacing } from '@/src/config/theme'
import { formatWon } from '@/src/utils/formatNumbers'
import {
  formatBucketClass,
  formatPricePeriod,
  getOrderPrice,
  joinParts,
} from '@/src/utils/formatOrders'

/** When, where and with what. */
export function OrderHeadline({ order }) {
  return (
    <Column>
      <Text variant="heading">
        <Schedule order={order} />
      </Text>
      <MutedText>{formatSiteAndClass(order)}</MutedText>
    </Column>
  )
}

export function formatSiteAndClass(order) {
  return joinParts([order.areaName, formatBucketClass(order.bucketClass, 'size')])
}

/** Repeats the date, site and price in a sheet that confirms an action. */
export function OrderSummary({ order, priceKrw = getOrderPrice(order) }) {
  const { t } = useTranslation()
  return (
    <Row gap="md" style={styles.summary}>
      <Column gap="xs" isFlexible>
        <OrderHeadline order={order} />
        {priceKrw ? (
          <Column>
            <Text variant="title">{formatWon(priceKrw)}</Text>
            <MutedText variant="caption">
              {joinParts([formatPricePeriod(order), t('order.vatExcluded')])}
            </MutedText>
          </Column>
        ) : null}
      </Column>
      <MachineThumbnail bucketClass={order.bucketClass} />
    </Row>
  )
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.background },
})
