import { useTranslation } from 'react-i18next'
import { Banner } from '@/src/components/common/Banner'

/** What the operator should know before accepting or bidding. Neither warning refuses them. */
export function OrderWarnings({ order }) {
  const { t } = useTranslation()
  return order.warnings.map((warning) => (
    <Banner key={warning} text={t(`order.warnings.${warning}`)} />
  ))
}
