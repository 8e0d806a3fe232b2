// Only these components follow the clock, so a tick renders nothing else.
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { Column, layoutStyles, Row } from '@/src/components/common/Layout'
import { ProgressBar } from '@/src/components/common/Progress'
import { MutedText, Text } from '@/src/components/common/Text'
import { colors } from '@/src/config/theme'
import { useServerNow } from '@/src/hooks/useServerNow'
import { formatCountdown } from '@/src/utils/formatDates'

const TICK_MS = 1_000
const TABULAR_DIGITS = { fontVariant: ['tabular-nums'] }

function useRemainingMs(order) {
  return new Date(order.biddingEndsAt) - useServerNow(TICK_MS)
}

export function InlineCountdown({ order }) {
  const { t } = useTranslation()
  const remainingMs = useRemainingMs(order)
  if (remainingMs <= 0) return <MutedText>{t('bids.ended')}</MutedText>
  return (
    <Text
      variant="label"
      color={order.type === 'urgent' ? colors.danger : colors.textMuted}
      style={TABULAR_DIGITS}
    >
      {t('order.timeLeft', { duration: formatCountdown(remainingMs) })}
    </Text>
  )
}

/** The bidding window on the dark header, beside `children`. */
export function HeaderCountdown({ order, onEnd, children }) {
  const { t } = useTranslation()
  const remainingMs = useRemainingMs(order)
  const windowMs = new Date(order.biddingEndsAt) - new Date(order.createdAt)
  const hasEnded = remainingMs <= 0
  const reportEnd = useEffectEvent(() => onEnd())

  useEffect(() => {
    if (hasEnded) reportEnd()
  }, [hasEnded])

  return (
    <>
      <Row gap="md">
        <Column isFlexible>{children}</Column>
        <Column role="timer" accessible style={layoutStyles.rightAligned}>
          {!hasEnded && (
            <Text variant="caption" color={colors.textMutedOnHeader}>
              {t('bids.endsIn')}
            </Text>
          )}
          <Text variant={hasEnded ? 'strong' : 'hero'} color={colors.accent} style={TABULAR_DIGITS}>
            {hasEnded ? t('bids.ended') : formatCountdown(remainingMs)}
          </Text>
        </Column>
      </Row>
      <ProgressBar fraction={remainingMs / windowMs} />
    </>
  )
}
