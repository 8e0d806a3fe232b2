import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { getOrderQuery } from '@/src/api/orders'
import { useBlockSheetProps } from '@/src/components/blocks/BlockSheet'
import { MachineThumbnail } from '@/src/components/common/Excavator'
import { HeaderButton, StackHeader } from '@/src/components/common/Header'
import { Column } from '@/src/components/common/Layout'
import { ListRow, RowGroup } from '@/src/components/common/ListRow'
import { Schedule } from '@/src/components/common/RelativeTime'
import { ActionSheet } from '@/src/components/common/Sheet'
import { Tappable } from '@/src/components/common/Tappable'
import { MutedText, Text } from '@/src/components/common/Text'
import { OrderStateBadge } from '@/src/components/orders/OrderBadges'
import { colors, spacing } from '@/src/config/theme'
import { useIsCompactScreen } from '@/src/hooks/useIsCompactScreen'
import { useScreenQuery } from '@/src/hooks/useScreenQuery'
import { dialPhoneNumber } from '@/src/utils/externalLinks'
import { formatWon } from '@/src/utils/formatNumbers'
import { formatUserName, joinParts } from '@/src/utils/formatOrders'

function OrderStrip({ thread }) {
  const { order } = thread
  const isCompactScreen = useIsCompactScreen()
  return (
    <Tappable onPress={() => router.push(`/orders/${order.id}`)} style={styles.strip}>
      {!isCompactScreen && <MachineThumbnail bucketClass={order.bucketClass} width={52} />}
      <Column isFlexible>
        <Text variant="strong" numberOfLines={1}>
          <Schedule order={order} />
        </Text>
        <MutedText numberOfLines={1}>
          {joinParts([formatWon(thread.agreedPriceKrw), order.areaName])}
        </MutedText>
      </Column>
      <OrderStateBadge state={order.state} />
    </Tappable>
  )
}

/** The menu turns into the report form inside one sheet: iOS cannot swap two modals at once. */
function RoomMenu({ thread, counterpartRole, canBlock, onClose }) {
  const { t } = useTranslation()
  const [isReporting, setIsReporting] = useState(false)
  const { counterpart } = thread
  const order = { ...thread.order, agreedPriceKrw: thread.agreedPriceKrw }
  const blockSheetProps = useBlockSheetProps({ user: counterpart, order, onClose })

  function openRoute(route) {
    onClose()
    router.push(route)
  }

  if (isReporting) return <ActionSheet {...blockSheetProps} />
  return (
    <ActionSheet
      title={formatUserName(counterpart)}
      action={blockSheetProps.action}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={t('chat.viewOrder')}
          onPress={() => openRoute(`/orders/${thread.orderId}`)}
        />
        {!thread.isClosed && (
          <ListRow
            icon="person-outline"
            title={t('chat.viewProfile')}
            onPress={() => openRoute(`/users/${counterpart.id}?role=${counterpartRole}`)}
          />
        )}
        {canBlock && (
          <ListRow
            icon="ban-outline"
            title={t('block.open')}
            isDestructive
            onPress={() => setIsReporting(true)}
          />
        )}
      </RowGroup>
    </ActionSheet>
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
