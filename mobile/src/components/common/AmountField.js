import { useTranslation } from 'react-i18next'
import { useIsCompactScreen } from '@/src/hooks/useIsCompactScreen'
import { formatNumber, formatSpokenWon, parseWholeNumber } from '@/src/utils/formatNumbers'
import { joinParts } from '@/src/utils/formatOrders'
import { getAmountRange } from '@/src/utils/validation'
import { Stepper } from './Stepper'
import { MutedText } from './Text'
import { TextField } from './TextField'

const DAILY_STEP_KRW = 50_000
const MONTHLY_STEP_KRW = 500_000

/**
 * An amount in won for an order of `orderType`, or null while the field is empty.
 * `firstStepKrw` is what the first press of plus or minus fills in.
 */
export function AmountField({ orderType, firstStepKrw, value, onChange, ...props }) {
  const { t } = useTranslation()
  // Eight digits must fit beside the buttons, and the hint repeats the currency.
  const isCompact = useIsCompactScreen()
  const { minimum, maximum } = getAmountRange(orderType)
  const step = orderType === 'monthly' ? MONTHLY_STEP_KRW : DAILY_STEP_KRW

  function stepAmount(direction) {
    if (value === null) onChange(firstStepKrw ?? minimum)
    else onChange(Math.min(Math.max(value + direction * step, minimum), maximum))
  }

  return (
    <TextField
      variant={isCompact ? 'heading' : 'title'}
      inputMode="numeric"
      placeholder="0"
      value={value === null ? '' : formatNumber(value)}
      onChange={(text) => onChange(parseWholeNumber(text))}
      hint={joinParts([value && formatSpokenWon(value), t('order.vatExcluded')])}
      trailing={
        <>
          {!isCompact && <MutedText>{t('units.currency')}</MutedText>}
          <Stepper
            decreaseLabel={t('common.decreaseBy', { step: formatSpokenWon(step) })}
            increaseLabel={t('common.increaseBy', { step: formatSpokenWon(step) })}
            onStep={stepAmount}
          />
        </>
      }
      {...props}
    />
  )
}
