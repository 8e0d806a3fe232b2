import { useTranslation } from 'react-i18next'
import { ChoiceChips, WrappingChips } from '@/src/components/common/Chip'
import { PickerField } from '@/src/components/common/PickerField'
import limits from '@/src/config/limits.json'
import { updateDraft } from '@/src/stores/draftStore'
import { formatTimeOfDay } from '@/src/utils/formatDates'
import { addToDate, getKoreanDate } from '@/src/utils/koreanTime'
import { getEndDateRange, getWorkDateRange } from '@/src/utils/orderValidation'
import { getServerNow } from '@/src/utils/serverClock'

const NEAR_DAY_KEYS = ['dates.today', 'dates.tomorrow', 'dates.dayAfterTomorrow']
const USUAL_START_TIMES = ['07:00', '08:00', '13:00']

function GeneralDateField({ field }) {
  const { t } = useTranslation()
  const now = getServerNow()
  const nearDates = NEAR_DAY_KEYS.map((_, days) => addToDate(getKoreanDate(now), { days }))
  return (
    <PickerField
      mode="date"
      label={t('post.fields.workDate')}
      range={getWorkDateRange('general', now)}
      {...field}
    >
      <WrappingChips>
        <ChoiceChips
          options={nearDates}
          getLabel={(date) => t(NEAR_DAY_KEYS[nearDates.indexOf(date)])}
          {...field}
        />
      </WrappingChips>
    </PickerField>
  )
}

function MonthlyDateFields({ startField, endField }) {
  const { t } = useTranslation()
  const endRange = getEndDateRange(startField.value)

  function changeStartDate(workDate) {
    // An end date at its minimum was never chosen, so it follows the start.
    const isEndDefault = endField.value === endRange.minimum
    const endDate = isEndDefault ? getEndDateRange(workDate).minimum : endField.value
    updateDraft({ workDate, endDate })
  }

  return (
    <>
      <PickerField
        mode="date"
        label={t('post.startDate')}
        range={getWorkDateRange('monthly', getServerNow())}
        {...startField}
        onChange={changeStartDate}
      />
      <PickerField
        mode="date"
        label={t('post.fields.endDate')}
        hint={t('post.endDateHint')}
        // An earlier date can be picked, so that the form can say why it is too short.
        range={{ minimum: startField.value, maximum: endRange.maximum }}
        {...endField}
      />
    </>
  )
}

export function ScheduleFields({ orderType, getFieldProps }) {
  const { t } = useTranslation()
  const dateField = getFieldProps('workDate')
  const timeField = getFieldProps('startTime')

  if (orderType === 'urgent') {
    return (
      <PickerField
        mode="time"
        label={t('post.urgentStartTime')}
        hint={t('post.urgentHint', { minutes: limits.URGENT_LEAD_MINUTES })}
        {...timeField}
      />
    )
  }
  return (
    <>
      {orderType === 'monthly' ? (
        <MonthlyDateFields startField={dateField} endField={getFieldProps('endDate')} />
      ) : (
        <GeneralDateField field={dateField} />
      )}
      <PickerField mode="time" label={t('post.fields.startTime')} {...timeField}>
        <WrappingChips>
          <ChoiceChips options={USUAL_START_TIMES} getLabel={formatTimeOfDay} {...timeField} />
        </WrappingChips>
      </PickerField>
    </>
  )
}
