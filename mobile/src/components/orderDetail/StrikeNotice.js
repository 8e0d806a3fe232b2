import { useTranslation } from 'react-i18next'
import { MutedText } from '@/src/components/common/Text'
import { isInsideStrikeWindow } from '@/src/utils/orderStatus'
import { getServerNow } from '@/src/utils/serverClock'

/** What cancelling would cost once the order is assigned. */
export function StrikeNotice({ order }) {
  const { t } = useTranslation()
  const key = isInsideStrikeWindow(order, getServerNow()) ? 'cancel.strikeNow' : 'cancel.strikeRule'
  return <MutedText>{t(key)}</MutedText>
}
