import { useTranslation } from 'react-i18next'
import { IconButton } from '@/src/components/common/Button'
import { Icon } from '@/src/components/common/Icon'
import { Row } from '@/src/components/common/Layout'
import { colors } from '@/src/config/theme'
import { STAR_VALUES } from '@/src/constants/ratings'

export function Stars({ stars }) {
  const { t } = useTranslation()
  return (
    <Row gap={null} accessible role="img" aria-label={t('rating.stars', { count: stars })}>
      {STAR_VALUES.map((value) => (
        <Icon
          key={value}
          name={value <= stars ? 'star' : 'star-outline'}
          size={16}
          color={colors.accentDark}
        />
      ))}
    </Row>
  )
}

export function StarInput({ value, onChange }) {
  const { t } = useTranslation()
  return (
    <Row gap="sm" role="radiogroup">
      {STAR_VALUES.map((stars) => (
        <IconButton
          key={stars}
          role="radio"
          aria-checked={stars === value}
          label={t('rating.stars', { count: stars })}
          icon={stars <= value ? 'star' : 'star-outline'}
          size={46}
          color={stars <= value ? colors.accent : colors.steel}
          onPress={() => onChange(stars)}
        />
      ))}
    </Row>
  )
}
