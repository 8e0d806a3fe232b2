import { useTranslation } from 'react-i18next'
import { StackHeader } from '@/src/components/common/Header'
import { Column } from '@/src/components/common/Layout'
import { StepIndicator } from '@/src/components/common/Progress'
import { Schedule } from '@/src/components/common/RelativeTime'
import { Heading, Text } from '@/src/components/common/Text'
import { HeaderCountdown } from '@/src/components/orders/Countdown'
import { formatSiteAndClass } from '@/src/components/orders/OrderSummary'
import { colors } from '@/src/config/theme'
import { useServerNow } from '@/src/hooks/useServerNow'
import { formatDuration, formatSchedule } from '@/src/utils/formatDates'
import { joinParts } from '@/src/utils/formatOrders'
import { hasOpenNoShow } from '@/src/utils/orderStatus'

const STEP_STATES = ['open', 'assigned', 'in_progress', 'completed']
const MINUTE_MS = 60_000

function HeaderTexts({ title, children }) {
  return (
    <Column>
      <Heading variant="title" color={colors.textOnHeader}>
        {title}
      </Heading>
      <Text variant="secondary" color={colors.textMutedOnHeader}>
        {children}
      </Text>
    </Column>
  )
}

function ScheduleLine({ order }) {
  const { t } = useTranslation()
  const remainingMs = new Date(order.startsAt) - useServerNow(MINUTE_MS)
  const isAhead = remainingMs > 0 && !order.closedAt
  const timeLeft = isAhead && t('order.timeLeft', { duration: formatDuration(remainingMs) })
  return joinParts([formatSchedule(order), timeLeft])
}

function OrderProgress({ order }) {
  const { t } = useTranslation()
  const isReported = order.state === 'in_progress' && hasOpenNoShow(order)
  const stepIndex = STEP_STATES.indexOf(order.state)
  return (
    <>
      <HeaderTexts
        title={t(isReported ? 'order.headlines.no_show' : `order.headlines.${order.state}`)}
      >
        <ScheduleLine order={order} />
      </HeaderTexts>
      {stepIndex >= 0 && (
        <StepIndicator
          labels={STEP_STATES.map((state) => t(`order.steps.${state}`))}
          currentIndex={stepIndex}
        />
      )}
    </>
  )
}

function getTitleKey(order, viewer) {
  if (viewer === 'operator') return 'order.myJob'
  if (viewer === 'poster' && order.isLinkedHandover) return 'handover.title'
  return `order.types.${order.type}.title`
}

export function OrderHeader({ order, viewer, onBiddingEnd }) {
  const { t } = useTranslation()
  const title = t(getTitleKey(order, viewer))

  if (order.state === 'bidding') {
    return (
      <StackHeader title={title}>
        <HeaderCountdown order={order} onEnd={onBiddingEnd}>
          <HeaderTexts title={<Schedule order={order} />}>{formatSiteAndClass(order)}</HeaderTexts>
        </HeaderCountdown>
      </StackHeader>
    )
  }
  if (viewer === 'visitor') return <StackHeader title={title} />
  return (
    <StackHeader title={title}>
      <OrderProgress order={order} />
    </StackHeader>
  )
}
