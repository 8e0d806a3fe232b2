import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Badge } from '@/src/components/common/Badge'
import { Banner } from '@/src/components/common/Banner'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { Column, Row } from '@/src/components/common/Layout'
import { StatRow } from '@/src/components/common/StatRow'
import { MutedText, Text } from '@/src/components/common/Text'
import { getCancellationStat, getStarsStat } from '@/src/components/profiles/formatReputation'
import { UserLink } from '@/src/components/profiles/UserLink'
import { formatDistance, formatWon } from '@/src/utils/formatNumbers'
import { formatBucketClass, formatUserName, joinParts } from '@/src/utils/formatOrders'

/** The machine of the order's class, or else the newest, and how many others there are. */
function formatEquipment(equipment, bucketClass, t) {
  if (equipment.length === 0) return t('equipment.none')
  const machine = equipment.find((item) => item.bucketClass === bucketClass) ?? equipment[0]
  const name = `${formatBucketClass(machine.bucketClass, 'size')} ${machine.model} ${machine.year}`
  if (equipment.length === 1) return name
  return t('equipment.andMore', { name, count: equipment.length - 1 })
}

export const BidCard = memo(function BidCard({
  bid,
  sort,
  bucketClass,
  pricePeriod,
  isLowest,
  onChoose,
}) {
  const { t } = useTranslation()
  const { operator } = bid
  const experienceStat = {
    label: t('profile.experience'),
    value: t('profile.years', { count: operator.yearsExperience }),
  }
  return (
    <Card>
      <UserLink
        user={operator}
        role="operator"
        params={{ orderId: bid.orderId, bidId: bid.id, sort }}
        subtitle={joinParts([
          formatEquipment(operator.equipment, bucketClass, t),
          formatDistance(bid.distanceKm),
        ])}
      />
      <StatRow
        isInset
        stats={[getStarsStat(operator), experienceStat, getCancellationStat(operator)]}
      />
      {bid.hasOverlappingJob && <Banner text={t('bids.overlap')} />}
      {bid.note !== '' && <Text variant="secondary">“{bid.note}”</Text>}
      <Row isSpread wraps>
        <Column>
          <Row>
            <MutedText>{pricePeriod}</MutedText>
            {isLowest && <Badge tone="warning" label={t('bids.lowest')} />}
          </Row>
          <Text variant="title">{formatWon(bid.amountKrw)}</Text>
        </Column>
        <Button
          label={t('bids.choose')}
          aria-label={t('bids.chooseOperator', { name: formatUserName(operator) })}
          variant="dark"
          isCompact
          isWrite
          style={styles.button}
          onPress={() => onChoose(bid)}
        />
      </Row>
    </Card>
  )
})

const styles = StyleSheet.create({
  button: { minWidth: 88, marginLeft: 'auto' },
})
