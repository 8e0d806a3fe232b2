import { addToDate, getKoreanDate } from './koreanTime'

/** Each day of the job so far, latest first, with its record if the operator has entered one. */
export function listWorkDays(order, records, now) {
  const recordsByDate = new Map(records.map((record) => [record.workDate, record]))
  const [lastDate] = [order.endDate ?? order.workDate, getKoreanDate(order.closedAt ?? now)].sort()
  const days = []
  for (let date = lastDate; date >= order.workDate; date = addToDate(date, { days: -1 })) {
    days.push({ workDate: date, record: recordsByDate.get(date) })
  }
  return days
}
