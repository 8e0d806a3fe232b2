import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { getOrderQuery } from '@/src/api/orders'
import { MachineThumbnail } from '@/src/components/common/Excavator'
import { HeaderButton, StackHeader } from '@/src/components/common/Header'
import { Column } from '@/src/components/common/Layout'
import { Schedule } from '@/src/components/common/RelativeTime'
import { MutedText, Text } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { OrderStateBadge } from '@/src/components/orders/OrderBadges'
import { colors, spacing } from '@/src/config/theme'
import { useIsCompactScreen } from '@/src/hooks/useIsCompactScreen'
import { useScreenQuery } from '@/src/hooks/useScreenQuery'
import { dialPhoneNumber } from '@/src/utils/externalLinks'
import { formatWon } from '@/src/utils/formatNumbers'
import { formatUserName, joinParts } from '@/src/utils/formatOrders'
import { RoomMenu } from './RoomMenu'

function OrderStrip({ thread }) {
  const { order } = thread
  const isCompactScreen = useIsCompactScreen()
  return (
    <Touchable onPress={() => router.push(`/orders/${order.id}`)} style={styles.strip}>
      {!isCompactScreen && <MachineThumbnail bucketClass={order.bucketClass} width={52} />}
      <Column isFlexible>
        <Text variant="strong" numberOfLines={2}>
          <Schedule order={order} />
        </Text>
        <MutedText numberOfLines={1}>
          {joinParts([formatWon(thread.agreedPriceKrw), order.areaName])}
        </MutedText>
      </Column>
      <OrderStateBadge state={order.state} />
    </Touchable>
  )
}

export function ChatRoomHeader({ thread, side }) {
  const { t } = useTranslation()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const { data: order } = useScreenQuery(getOrderQuery(thread.orderId))

  const buttons = (
    <>
      {order?.counterpartPhone && (
        <HeaderButton
          icon="call"
          size={24}
          label={t('order.call')}
          onPress={() => dialPhoneNumber(order.counterpartPhone)}
        />
      )}
      <HeaderButton
        icon="ellipsis-horizontal"
        label={t('common.menu')}
        onPress={() => setIsMenuOpen(true)}
      />
    </>
  )

  return (
    <>
      <StackHeader title={formatUserName(thread.counterpart)} trailing={buttons} />
      <OrderStrip thread={thread} />
      {isMenuOpen && (
        <RoomMenu
          thread={thread}
          counterpartRole={side === 'client' ? 'operator' : 'client'}
          canBlock={!order?.isCounterpartBlocked && thread.counterpart.displayName !== null}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
})
