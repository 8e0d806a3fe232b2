import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAdapters } from '@/src/adapters/context'
import { getWorkRecordsQuery } from '@/src/api/workRecords'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { StackHeader } from '@/src/components/common/Header'
import { PagedList } from '@/src/components/common/PagedList'
import { FallbackScreen, getVisibleData } from '@/src/components/common/QueryFallback'
import { Screen } from '@/src/components/common/Screen'
import { MutedText } from '@/src/components/common/Text'
import { OrderScreenLoader } from '@/src/components/orderDetail/OrderScreenLoader'
import { OrderHeadline } from '@/src/components/orders/OrderSummary'
import { useAccount } from '@/src/hooks/useAccount'
import { useAction } from '@/src/hooks/useAction'
import { useScreenQuery } from '@/src/hooks/useScreenQuery'
import { getServerNow } from '@/src/utils/serverClock'
import { listWorkDays } from '@/src/utils/workDays'
import { renderWorkRecordHtml } from '@/src/utils/workRecordDocument'
import { WorkDayCard } from './WorkDayCard'
import { ConfirmWorkRecordSheet, EditWorkRecordSheet } from './WorkRecordSheets'

function WorkRecords({ order, viewer }) {
  const { t } = useTranslation()
  const account = useAccount()
  const { documents } = useAdapters()
  const [openDay, setOpenDay] = useState(null)
  const query = useScreenQuery(getWorkRecordsQuery(order.id))
  const records = getVisibleData(query)?.items
  const isOperator = viewer === 'operator'

  function shareDocument() {
    const client = isOperator ? order.counterpart : account
    const operator = isOperator ? account : order.counterpart
    const html = renderWorkRecordHtml({ order, client, operator, records, now: getServerNow() })
    return documents.sharePdf({ html, title: t('workRecord.title') })
  }
  const sharing = useAction(shareDocument, { showsErrorToast: true })

  const header = <StackHeader title={t('workRecord.title')} />
  if (!records) return <FallbackScreen header={header} query={query} />

  const DaySheet = isOperator ? EditWorkRecordSheet : ConfirmWorkRecordSheet
  const footer = (
    <Button
      label={t('workRecord.share')}
      icon="share-outline"
      variant="dark"
      isDisabled={records.length === 0}
      isLoading={sharing.isPending}
      onPress={sharing.run}
    />
  )

  return (
    <Screen header={header} query={query} footer={footer}>
      <PagedList
        query={query}
        items={listWorkDays(order, records, getServerNow())}
        keyExtractor={(day) => day.workDate}
        header={
          <>
            <Card>
              <OrderHeadline order={order} />
            </Card>
            <MutedText>{t(`workRecord.explanations.${viewer}`)}</MutedText>
          </>
        }
        renderItem={({ item, index }) => (
          <WorkDayCard
            day={item}
            isOperator={isOperator}
            isLatest={index === 0}
            onOpen={setOpenDay}
          />
        )}
      />
      {openDay && <DaySheet order={order} day={openDay} onClose={() => setOpenDay(null)} />}
    </Screen>
  )
}

export function WorkRecordScreen() {
  const { t } = useTranslation()
  return <OrderScreenLoader title={t('workRecord.title')} Content={WorkRecords} />
}
