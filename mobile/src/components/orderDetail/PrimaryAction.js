import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/src/components/common/Button'
import { startRepeatOrder } from '@/src/components/posting/startPosting'
import { UNDERWAY_STATES } from '@/src/constants/orders'
import { isNoShowReplacement } from '@/src/utils/orderDraft'
import { hasOpenNoShow } from '@/src/utils/orderStatus'

// The first of these that the server allows is the screen's yellow button.
const PRIORITY = [
  'accept',
  'bid',
  'dispute_no_show',
  'rate',
  'post_again',
  'complete',
  'raise_price',
]

export function getPrimaryAction(order, viewer) {
  // Completing would withdraw the report, so it is never the suggested step.
  const isSuggested = (name) => name !== 'complete' || !hasOpenNoShow(order)
  const action = PRIORITY.find((name) => order.allowedActions.includes(name) && isSuggested(name))
  if (action) return action
  if (!UNDERWAY_STATES.includes(order.state) || viewer === 'visitor') return null
  return viewer === 'operator' && !order.isHandedOver ? 'directions' : 'chat'
}

export function getPostAgainLabelKey(order) {
  return isNoShowReplacement(order) ? 'order.postUrgent' : 'order.postAgain'
}

export function PrimaryActionButton({ action, order, openSheet }) {
  const { t } = useTranslation()
  const hasActiveBid = order.ownBid?.state === 'active'
  const propsByAction = {
    accept: { label: t('accept.open') },
    bid: { label: t(hasActiveBid ? 'bids.edit' : 'bids.place') },
    dispute_no_show: { label: t('noShow.dispute') },
    complete: { label: t('complete.open') },
    raise_price: { label: t('raisePrice.open'), icon: 'trending-up' },
    directions: { label: t('directions.open'), icon: 'navigate', isWrite: false },
    post_again: { label: t(getPostAgainLabelKey(order)), onPress: () => startRepeatOrder(order) },
    rate: { label: t('rating.rate'), onPress: () => router.push(`/orders/${order.id}/rate`) },
    chat: {
      label: t(`chat.open.${order.counterpartProfile?.role}`),
      icon: 'chatbubble-ellipses',
      isWrite: false,
      onPress: () => router.push(`/chat/${order.threadId}`),
    },
  }
  return <Button isWrite onPress={() => openSheet(action)} {...propsByAction[action]} />
}
