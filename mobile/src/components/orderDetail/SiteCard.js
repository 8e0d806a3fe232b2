import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useAdapters } from '@/src/adapters/context'
import { Badge } from '@/src/components/common/Badge'
import { Card } from '@/src/components/common/Card'
import { Icon } from '@/src/components/common/Icon'
import { Column, Divider, layoutStyles, Row } from '@/src/components/common/Layout'
import { Schedule } from '@/src/components/common/RelativeTime'
import { MutedText, Text } from '@/src/components/common/Text'
import { OrderTypeBadge } from '@/src/components/orders/OrderBadges'
import { colors, MAX_FONT_SCALE, spacing } from '@/src/config/theme'
import { UNASSIGNED_STATES } from '@/src/constants/orders'
import { formatFullSchedule } from '@/src/utils/formatDates'
import { formatDistance, formatWon } from '@/src/utils/formatNumbers'
import {
  formatMachine,
  formatMachineOptions,
  formatPricePeriod,
  getOrderPrice,
  joinParts,
} from '@/src/utils/formatOrders'

// The width of the longest label in each language, so that the values line up.
const LABEL_WIDTHS = { ko: 32, en: 64 }

function DetailRow({ icon, label, value, note }) {
  const { i18n } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const minWidth = LABEL_WIDTHS[i18n.language] * Math.min(fontScale, MAX_FONT_SCALE)
  return (
    <Row accessible style={layoutStyles.topAligned}>
      <Icon name={icon} size={20} color={colors.textMuted} />
      <MutedText style={{ minWidth }}>{label}</MutedText>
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
  const isOffered = UNASSIGNED_STATES.includes(order.state)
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
          value={<Schedule order={order} format={formatFullSchedule} />}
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
})
