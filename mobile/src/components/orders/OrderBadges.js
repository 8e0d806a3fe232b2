import { useTranslation } from 'react-i18next'
import { Badge } from '@/src/components/common/Badge'
import { ORDER_STATE_TONES, ORDER_TYPE_TONES } from '@/src/constants/orders'

export function OrderTypeBadge({ type }) {
  const { t } = useTranslation()
  const icon = type === 'urgent' ? 'flash' : undefined
  return <Badge label={t(`order.types.${type}.name`)} tone={ORDER_TYPE_TONES[type]} icon={icon} />
}

export function OrderStateBadge({ state }) {
  const { t } = useTranslation()
  return <Badge label={t(`order.states.${state}`)} tone={ORDER_STATE_TONES[state]} />
}
