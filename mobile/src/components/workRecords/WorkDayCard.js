import { useTranslation } from 'react-i18next'
import { Badge } from '@/src/components/common/Badge'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { Row } from '@/src/components/common/Layout'
import { Text } from '@/src/components/common/Text'
import { formatDate } from '@/src/utils/formatDates'

const STATUS_TONES = { missing: 'neutral', unconfirmed: 'warning', confirmed: 'success' }

function getStatus(record) {
  if (!record) return 'missing'
  return record.confirmedAt ? 'confirmed' : 'unconfirmed'
}

function getActionKey(status, isOperator) {
  if (status === 'unconfirmed') return isOperator ? 'workRecord.edit' : 'workRecord.review'
  return status === 'missing' && isOperator ? 'workRecord.enter' : null
}

export function WorkDayCard({ day, isOperator, isLatest, onOpen }) {
  const { t } = useTranslation()
  const { workDate, record } = day
  const status = getStatus(record)
  const actionKey = getActionKey(status, isOperator)
  return (
    <Card>
      <Row isSpread wraps>
        <Row wraps>
          <Text variant="heading">{formatDate(workDate)}</Text>
          <Badge label={t(`workRecord.statuses.${status}`)} tone={STATUS_TONES[status]} />
        </Row>
        {record && <Text variant="title">{t('dates.hours', { count: record.hours })}</Text>}
      </Row>
      {record?.note ? <Text>{record.note}</Text> : null}
      {actionKey && (
        <Button
          label={t(actionKey)}
          variant={isLatest && actionKey !== 'workRecord.edit' ? 'primary' : 'outline'}
          isCompact
          isWrite
          onPress={() => onOpen(day)}
        />
      )}
    </Card>
  )
}
