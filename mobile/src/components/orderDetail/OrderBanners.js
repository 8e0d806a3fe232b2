import { useTranslation } from 'react-i18next'
import { Banner } from '@/src/components/common/Banner'
import limits from '@/src/config/limits.json'
import { useAccount } from '@/src/hooks/useAccount'
import { formatInstant } from '@/src/utils/formatDates'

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

export function NoShowBanner({ report, viewer }) {
  const { t } = useTranslation()
  const { status, disputeDeadline, disputeReason } = report
  const text = t(`noShow.statuses.${status}.${viewer}`, {
    deadline: formatInstant(disputeDeadline, 'dayAndTime'),
  })
  return (
    <Banner
      tone={NO_SHOW_TONES[status] ?? 'neutral'}
      title={t(`noShow.statuses.${status}.title`)}
      text={status === 'disputed' && disputeReason ? `${text}\n“${disputeReason}”` : text}
    />
  )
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
