import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ListRow, RowGroup } from '@/src/components/common/ListRow'
import { MutedText } from '@/src/components/common/Text'
import { formatWon } from '@/src/utils/formatNumbers'
import { formatMachine, formatMachineOptions, joinParts } from '@/src/utils/formatOrders'
import { STEP_ROUTES } from './startPosting'

/** The answers of the first two steps, which "Post again" skips. */
export function DraftSummaryCard({ draft }) {
  const { t } = useTranslation()
  const hasPrice = draft.type === 'general' && draft.priceKrw
  return (
    <RowGroup>
      <ListRow
        title={t(`order.types.${draft.type}.title`)}
        trailing={<MutedText>{t('common.change')}</MutedText>}
        onPress={() => router.dismissTo(STEP_ROUTES.type)}
      />
      <ListRow
        title={joinParts([formatMachine(draft), hasPrice && formatWon(draft.priceKrw)])}
        subtitle={formatMachineOptions(draft)}
        trailing={<MutedText>{t('common.change')}</MutedText>}
        onPress={() => router.dismissTo(STEP_ROUTES.machine)}
      />
    </RowGroup>
  )
}
