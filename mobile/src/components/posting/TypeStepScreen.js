import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/src/components/common/Button'
import { OptionCard } from '@/src/components/common/Card'
import { IconCircle } from '@/src/components/common/IconCircle'
import { ScrollBody } from '@/src/components/common/Screen'
import { Heading, MutedText, Text } from '@/src/components/common/Text'
import { ORDER_TYPE_TONES, ORDER_TYPES } from '@/src/constants/orders'
import { changeDraftType, useDraftStore } from '@/src/stores/draftStore'
import { PostStepScreen } from './PostStepScreen'
import { STEP_ROUTES } from './startPosting'
import { UrgentTooLateBanner, useIsUrgentTooLate } from './UrgentTooLateBanner'

const TYPE_ICONS = { general: 'calendar', urgent: 'flash', monthly: 'repeat' }

export function TypeStepScreen() {
  const { t } = useTranslation()
  const draftType = useDraftStore((state) => state.draft.type)
  const isUrgentTooLate = useIsUrgentTooLate()

  const footer = (
    <Button
      label={t('common.next')}
      isDisabled={isUrgentTooLate}
      onPress={() => router.push(STEP_ROUTES.machine)}
    />
  )

  return (
    <PostStepScreen step="type" footer={footer}>
      <ScrollBody>
        <Heading variant="title">{t('post.typeQuestion')}</Heading>
        {isUrgentTooLate && <UrgentTooLateBanner />}
        {ORDER_TYPES.map((type) => (
          <OptionCard
            key={type}
            isSelected={type === draftType}
            onPress={() => type !== draftType && changeDraftType(type)}
            leading={<IconCircle icon={TYPE_ICONS[type]} tone={ORDER_TYPE_TONES[type]} />}
          >
            <Text variant="heading">{t(`order.types.${type}.title`)}</Text>
            <Text variant="label">{t(`order.types.${type}.when`)}</Text>
            <MutedText>{t(`order.types.${type}.how`)}</MutedText>
          </OptionCard>
        ))}
      </ScrollBody>
    </PostStepScreen>
  )
}
