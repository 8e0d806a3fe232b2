import { useTranslation } from 'react-i18next'
import { Badge } from '@/src/components/common/Badge'
import { Card } from '@/src/components/common/Card'
import { Column, Divider, Row } from '@/src/components/common/Layout'
import { MutedText, Text } from '@/src/components/common/Text'
import { NEGATIVE_RATING_TAGS } from '@/src/constants/ratings'
import { Stars } from './Stars'

function RatingRow({ label, rating, missingText }) {
  const { t } = useTranslation()
  return (
    <Column gap="sm">
      <Row isSpread>
        <Text variant="strong">{label}</Text>
        {rating && <Stars stars={rating.stars} />}
      </Row>
      {!rating && <MutedText>{missingText}</MutedText>}
      {rating?.tags.length > 0 && (
        <Row wraps>
          {rating.tags.map((tag) => (
            <Badge
              key={tag}
              label={t(`rating.tags.${tag}`)}
              tone={NEGATIVE_RATING_TAGS.includes(tag) ? 'danger' : 'success'}
            />
          ))}
        </Row>
      )}
    </Column>
  )
}

export function OrderRatingsCard({ order }) {
  const { t } = useTranslation()
  return (
    <Card>
      <RatingRow
        label={t('rating.given')}
        rating={order.ratingGiven}
        missingText={t(order.isRatingDue ? 'rating.due' : 'rating.missed')}
      />
      <Divider />
      <RatingRow
        label={t('rating.received')}
        rating={order.ratingReceived}
        missingText={t(order.isRatingDue ? 'rating.hidden' : 'rating.notReceived')}
      />
    </Card>
  )
}
