import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/src/components/common/Banner'
import { Button } from '@/src/components/common/Button'
import limits from '@/src/config/limits.json'
import { useAccount } from '@/src/hooks/useAccount'
import { formatInstant } from '@/src/utils/formatDates'
import { hasOpenNoShow } from '@/src/utils/orderStatus'

const NO_SHOW_TONES = { pending: 'danger', disputed: 'warning', upheld: 'danger' }

/** How many operators the order can reach. */
export function ReachBanner({ order }) {
  const { t } = useTranslation()
  const count = order.operatorsInRange
  const radius = limits.DISPATCH_RADIUS_KM
  if (count === null) return <Banner tone="neutral" icon="radio" title={t('reach.counting')} />

  const isMonthly = order.type === 'monthly'
  if (count === 0 && !isMonthly) {
    return <Banner icon="radio" title={t('reach.none', { radius })} text={t('reach.noneText')} />
  }
  return (
    <Banner
      tone="success"
      icon="radio"
      title={t('reach.count', { count, radius })}
      text={t(`reach.${order.type}`)}
    />
  )
}

export function NoShowBanner({ order, viewer, onCancel }) {
  const { t } = useTranslation()
  const { status, disputeDeadline, disputeReason } = order.noShowReport
  const canCancel =
    viewer === 'poster' && hasOpenNoShow(order) && order.allowedActions.includes('cancel')
  const isDisputedAndUnderway = status === 'disputed' && !order.closedAt
  const lines = [
    t(`noShow.statuses.${status}.${viewer}`, {
      deadline: formatInstant(disputeDeadline, 'dayAndTime'),
    }),
    status === 'disputed' && disputeReason && `“${disputeReason}”`,
    isDisputedAndUnderway &&
      viewer === 'poster' &&
      t(canCancel ? 'noShow.cancelToday' : 'noShow.completesUnlessUpheld'),
  ]
  return (
    <>
      <Banner
        tone={NO_SHOW_TONES[status] ?? 'neutral'}
        title={t(`noShow.statuses.${status}.title`)}
        text={lines.filter(Boolean).join('\n')}
      />
      {canCancel && (
        <Button label={t('noShow.cancel')} variant="outline" isCompact isWrite onPress={onCancel} />
      )}
    </>
  )
}

/** Without a contact number, the other party can only write. */
export function ContactNumberBanner() {
  const { t } = useTranslation()
  if (useAccount().phone) return null
  const action = { label: t('common.set'), onPress: () => router.push('/settings/account') }
  return <Banner tone="neutral" icon="call" text={t('account.addPhone')} action={action} />
}

export function CancellationBanner({ order }) {
  const { t } = useTranslation()
  const isOwnCancellation = order.cancelledBy === useAccount().id
  return (
    <Banner
      tone="neutral"
      icon="close-circle"
      title={t(isOwnCancellation ? 'cancel.byYou' : 'cancel.byCounterpart')}
      text={order.cancelReason}
    />
  )
}
