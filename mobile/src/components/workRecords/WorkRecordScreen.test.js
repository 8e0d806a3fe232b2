import { screen } from '@testing-library/react-native'
import { COMPLETED, createAssignedOrder, createJob, createPage } from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { getButton, pressButton, queryButton, t, typeText } from '@/testing/interactions'
import { testLoadingStates } from '@/testing/loadingStates'
import { adapters } from '@/testing/renderApp'
import { renderOrder, renderOrderAsOperator } from '@/testing/renderOrder'

const RECORDS_PATH = '/orders/{orderId}/work-records'
const record = { workDate: '2026-03-09', hours: 8, note: '배수로 30m', confirmedAt: null }

function renderAsOperator() {
  return renderOrderAsOperator(createJob(COMPLETED), '/work-record')
}

function serveRecords(records) {
  server.respond(`GET ${RECORDS_PATH}`, createPage(records))
}

beforeEach(() => serveRecords([record]))

testLoadingStates({
  open: renderAsOperator,
  route: `GET ${RECORDS_PATH}`,
  body: createPage([record]),
  expectedText: record.note,
})

test("saves the operator's hours and note", async () => {
  serveRecords([])
  server.respond(`POST ${RECORDS_PATH}`, record)
  await renderAsOperator()
  await pressButton(t('workRecord.enter'))
  await pressButton(t('common.increaseBy', { step: t('dates.minutes', { count: 30 }) }))
  await typeText(t('workRecord.note'), 'Overtime')
  await pressButton(t('common.save'))
  expect(server.getBodies(`POST ${RECORDS_PATH}`)).toEqual([
    { workDate: '2026-03-09', hours: 8.5, note: 'Overtime' },
  ])
})

test("deletes the operator's unconfirmed entry", async () => {
  server.respond(`DELETE ${RECORDS_PATH}/{workDate}`, () => serveRecords([]))
  await renderAsOperator()
  await pressButton(t('workRecord.edit'))
  await pressButton(t('workRecord.delete'))
  await pressButton(t('common.delete'))
  expect(screen.getByText(t('workRecord.statuses.missing'))).toBeVisible()
})

test('confirms the entry as the client saw it', async () => {
  const route = `POST ${RECORDS_PATH}/{workDate}/confirm`
  server.respond(route, record)
  await renderOrder(createAssignedOrder(COMPLETED), '/work-record')
  await pressButton(t('workRecord.review'))
  await pressButton(t('workRecord.confirm'))
  expect(server.getBodies(route)).toEqual([{ hours: 8, note: record.note }])
})

test('offers no edit of a confirmed entry', async () => {
  serveRecords([{ ...record, confirmedAt: '2026-03-09T09:00:00Z' }])
  await renderAsOperator()
  expect(screen.getByText(t('workRecord.statuses.confirmed'))).toBeVisible()
  expect(queryButton(t('workRecord.edit'))).toBeNull()
})

test('shares the entries as a document', async () => {
  await renderAsOperator()
  await pressButton(t('workRecord.share'))
  expect(adapters.documents.sharePdf).toHaveBeenCalledWith({
    html: expect.stringContaining(record.note),
    title: t('workRecord.title'),
  })
})

test('has nothing to share without an entry', async () => {
  serveRecords([])
  await renderAsOperator()
  expect(getButton(t('workRecord.share'))).toBeDisabled()
})
