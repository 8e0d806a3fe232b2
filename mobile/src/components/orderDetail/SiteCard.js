import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useAdapters } from '@/src/adapters/context'
import { Badge } from '@/src/components/common/Badge'
import { Card } from '@/src/components/common/Card'
import { Icon } from '@/src/components/common/Icon'
import { Column, Divider, layoutStyles, Row } from '@/src/components/common/Layout'
import { MutedText, Text } from '@/src/components/common/Text'
import { OrderTypeBadge } from '@/src/components/orders/OrderBadges'
import { colors, spacing } from '@/src/config/theme'
import { formatFullSchedule } from '@/src/utils/formatDates'
import { formatDistance, formatWon } from '@/src/utils/formatNumbers'
import {
  formatMachine,
  formatMachineOptions,
  formatPricePeriod,
  getOrderPrice,
  joinParts,
} from '@/src/utils/formatOrders'

function DetailRow({ icon, label, value, note }) {
  return (
    <Row accessible style={layoutStyles.topAligned}>
      <Icon name={icon} size={20} color={colors.textMuted} />
      <MutedText style={styles.label}>{label}</MutedText>
      <Column isFlexible>
        <Text variant="strong">{value}</Text>
        {note ? <MutedText>{note}</MutedText> : null}
      </Column>
    </Row>
  )
}

function PriceBlock({ order }) {
  const { t } = useTranslation()
  const priceKrw = getOrderPrice(order)
  const isOffered = ['open', 'bidding'].includes(order.state)
  return (
    <Column gap="xs">
      <Row wraps>
        <OrderTypeBadge type={order.type} />
        {order.posterRole === 'operator' && <Badge label={t('handover.badge')} />}
        {isOffered && <MutedText>{t(`order.types.${order.type}.rule`)}</MutedText>}
      </Row>
      {priceKrw ? (
        <Row wraps style={styles.price}>
          <Text variant="hero">{formatWon(priceKrw)}</Text>
          <MutedText>{joinParts([formatPricePeriod(order), t('order.vatExcluded')])}</MutedText>
        </Row>
      ) : null}
    </Column>
  )
}

export function SiteCard({ order }) {
  const { t } = useTranslation()
  const { SiteMap } = useAdapters()
  const distanceNote =
    order.distanceKm !== null && t('order.fromYard', { distance: formatDistance(order.distanceKm) })

  return (
    <Card isFlush>
      {SiteMap && (
        <View style={styles.map} aria-hidden>
          <SiteMap lat={order.siteLat} lng={order.siteLng} />
          <View style={styles.mapLabel}>
            <Badge label={t('order.approximateLocation')} />
          </View>
        </View>
      )}
      <Column gap="md" style={styles.details}>
        <PriceBlock order={order} />
        <Divider />
        <DetailRow
          icon="calendar-outline"
          label={t('order.schedule')}
          value={formatFullSchedule(order)}
        />
        <DetailRow
          icon="location-outline"
          label={t('order.site')}
          value={order.siteAddress}
          note={distanceNote}
        />
        {order.accessNote ? (
          <DetailRow icon="key-outline" label={t('order.access')} value={order.accessNote} />
        ) : null}
        <DetailRow
          icon="construct-outline"
          label={t('order.machine')}
          value={formatMachine(order)}
          note={formatMachineOptions(order)}
        />
        {order.paymentTerm && (
          <DetailRow
            icon="wallet-outline"
            label={t('order.payment')}
            value={t(`order.paymentTerms.${order.paymentTerm}`)}
          />
        )}
      </Column>
    </Card>
  )
}

const styles = StyleSheet.create({
  map: { height: 140, backgroundColor: colors.fill },
  // The map's own logo is at the bottom left, and must stay visible.
  mapLabel: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  details: { padding: spacing.lg },
  price: { alignItems: 'baseline', rowGap: 0 },
  label: { minWidth: 64 },
})
