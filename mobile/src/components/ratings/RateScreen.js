import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { rateOrder } from '@/src/api/orders'
import { Avatar } from '@/src/components/common/Avatar'
import { ErrorBanner } from '@/src/components/common/Banner'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { MultipleChoiceChips, WrappingChips } from '@/src/components/common/Chip'
import { EmptyState } from '@/src/components/common/EmptyState'
import { StackHeader } from '@/src/components/common/Header'
import { Icon } from '@/src/components/common/Icon'
import { Column, layoutStyles, Row } from '@/src/components/common/Layout'
import { FormBody, Screen, ScrollBody } from '@/src/components/common/Screen'
import { Heading, MutedText, Text } from '@/src/components/common/Text'
import { OrderScreenLoader } from '@/src/components/orderDetail/OrderScreenLoader'
import { formatSiteAndClass } from '@/src/components/orders/OrderSummary'
import limits from '@/src/config/limits.json'
import { colors } from '@/src/config/theme'
import { RATING_TAGS } from '@/src/constants/ratings'
import { useAction } from '@/src/hooks/useAction'
import { formatDate } from '@/src/utils/formatDates'
import { formatUserName, joinParts } from '@/src/utils/formatOrders'
import { goBack } from '@/src/utils/navigation'
import { StarInput } from './Stars'

const maxCount = limits.MAX_RATING_TAG_COUNT

function RatingForm({ order, viewer }) {
  const { t } = useTranslation()
  const [stars, setStars] = useState(0)
  const [tags, setTags] = useState([])
  const sending = useAction(() => rateOrder(order.id, { stars, tags }), {
    successMessage: t('rating.sent'),
    onSuccess: goBack,
  })
  const header = <StackHeader title={t('rating.title')} />

  if (!order.allowedActions.includes('rate') && !sending.isPending && !sending.isSuccess) {
    return (
      <Screen header={header}>
        <ScrollBody>
          <EmptyState
            icon="star-outline"
            title={t(order.ratingGiven ? 'errors.already_rated' : 'rating.unavailable')}
            action={{ label: t('common.goBack'), onPress: goBack }}
          />
        </ScrollBody>
      </Screen>
    )
  }

  const footer = (
    <>
      <ErrorBanner error={sending.error} />
      <Button
        label={t('rating.send')}
        isWrite
        isDisabled={stars === 0}
        isLoading={sending.isPending}
        onPress={sending.run}
      />
    </>
  )

  return (
    <Screen header={header} footer={footer}>
      <FormBody>
        <Column gap="sm" isCentered>
          <Avatar name={order.counterpart.displayName} size={72} />
          <Heading variant="title" isCentered>
            {t(`rating.questions.${viewer}`, { name: formatUserName(order.counterpart) })}
          </Heading>
          <MutedText isCentered>
            {joinParts([formatDate(order.workDate, 'day'), formatSiteAndClass(order)])}
          </MutedText>
          <StarInput value={stars} onChange={setStars} />
          <Text variant="strong">{t(`rating.levels.${stars}`)}</Text>
        </Column>
        <Card>
          <Row isSpread>
            <Heading variant="strong">{t('rating.tagsQuestion')}</Heading>
            <MutedText>{t('rating.tagCount', { tagCount: tags.length, maxCount })}</MutedText>
          </Row>
          <WrappingChips>
            <MultipleChoiceChips
              options={RATING_TAGS}
              getLabel={(tag) => t(`rating.tags.${tag}`)}
              value={tags}
              onChange={setTags}
              maxCount={maxCount}
            />
          </WrappingChips>
        </Card>
        <Row>
          <Icon name="lock-closed" size={16} color={colors.textMuted} />
          <MutedText style={layoutStyles.flexible}>{t('rating.hidden')}</MutedText>
        </Row>
      </FormBody>
    </Screen>
  )
}

export function RateScreen() {
  const { t } = useTranslation()
  return <OrderScreenLoader title={t('rating.title')} Content={RatingForm} />
}
