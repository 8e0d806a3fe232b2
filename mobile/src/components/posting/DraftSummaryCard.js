import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { TextButton } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { MachineThumbnail } from '@/src/components/common/Excavator'
import { Column, Row } from '@/src/components/common/Layout'
import { MutedText, Text } from '@/src/components/common/Text'
import { formatWon } from '@/src/utils/formatNumbers'
import { formatMachine, joinParts } from '@/src/utils/formatOrders'
import { STEP_ROUTES } from './startPosting'

/** The answers of the first two steps, which "Post again" skips. */
export function DraftSummaryCard({ draft }) {
  const { t } = useTranslation()
  const hasPrice = draft.type === 'general' && draft.priceKrw
  return (
    <Card>
      <Row gap="md">
        <MachineThumbnail bucketClass={draft.bucketClass} width={56} />
        <Column isFlexible>
          <Text variant="strong">{formatMachine(draft)}</Text>
          <MutedText>
            {joinParts([
              t(`order.types.${draft.type}.title`),
              hasPrice && formatWon(draft.priceKrw),
            ])}
          </MutedText>
        </Column>
        <TextButton label={t('common.change')} onPress={() => router.dismissTo(STEP_ROUTES.type)} />
      </Row>
    </Card>
  )
}
