import { useTranslation } from 'react-i18next'
import { getPriceGuideQuery } from '@/src/api/orders'
import { Icon } from '@/src/components/common/Icon'
import { layoutStyles, Row } from '@/src/components/common/Layout'
import { MutedText } from '@/src/components/common/Text'
import { colors } from '@/src/config/theme'
import { useScreenQuery } from '@/src/hooks/useScreenQuery'
import { formatSpokenWon } from '@/src/utils/formatNumbers'

/** Undefined while it loads, and without a `bucketClass`. */
export function usePriceGuide(bucketClass) {
  return useScreenQuery({ ...getPriceGuideQuery(bucketClass), enabled: bucketClass !== null }).data
}

export function PriceGuide({ guide }) {
  const { t } = useTranslation()
  if (!guide) return null

  const rangeKey = guide.lowKrw === guide.highKrw ? 'post.priceGuideSingle' : 'post.priceGuide'
  const text =
    guide.lowKrw === null
      ? t('post.noPriceGuide')
      : t(rangeKey, {
          jobCount: guide.jobCount,
          low: formatSpokenWon(guide.lowKrw),
          high: formatSpokenWon(guide.highKrw),
        })
  return (
    <Row>
      <Icon name="stats-chart" size={16} color={colors.textMuted} />
      <MutedText style={layoutStyles.flexible}>{text}</MutedText>
    </Row>
  )
}
