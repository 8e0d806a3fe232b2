import { i18n } from '@/src/config/i18n'
import { CLIENT, createJob, NOW, OPERATOR } from '@/testing/factories'
import { renderWorkRecordHtml } from './workRecordDocument'

const MARKUP = '<script>alert("x")</script>{{title}}'
const ESCAPED_MARKUP = '&lt;script&gt;alert(&quot;x&quot;)&lt;&#x2F;script&gt;{{title}}'
const record = { workDate: '2026-03-09', hours: 8, note: '배수로 30m', confirmedAt: null }

function renderHtml(overrides) {
  const document = { order: createJob(), client: CLIENT, operator: OPERATOR, records: [record] }
  return renderWorkRecordHtml({ ...document, now: NOW, ...overrides })
}

afterEach(() => i18n.changeLanguage('en'))

test.each([
  ['a note', { records: [{ ...record, note: MARKUP }] }],
  ['the description', { order: createJob({ description: MARKUP }) }],
  ['the address', { order: createJob({ siteAddress: MARKUP }) }],
  ["the client's name", { client: { displayName: MARKUP } }],
  ["the operator's name", { operator: { displayName: MARKUP } }],
])('markup in %s stays text', (_field, overrides) => {
  const html = renderHtml(overrides)
  expect(html).toContain(ESCAPED_MARKUP)
  expect(html).not.toContain('<script')
})

test('is a Korean document for a Korean user', async () => {
  await i18n.changeLanguage('ko')
  expect(renderHtml()).toMatch(/<html lang="ko">.*charset="utf-8".*<h1>작업확인서<.*배수로 30m/s)
})

test('marks an unconfirmed entry', () => {
  expect(renderHtml()).toContain(i18n.t('workRecord.document.unconfirmed'))
})

test('totals the confirmed hours separately', () => {
  const confirmedRecord = { ...record, hours: 4.5, confirmedAt: '2026-03-09T09:00:00Z' }
  expect(renderHtml({ records: [record, confirmedRecord] })).toContain(
    i18n.t('workRecord.document.total', { hours: '12.5 hours', confirmedHours: '4.5 hours' }),
  )
})

test('names a deleted account as a former member', () => {
  expect(renderHtml({ client: { displayName: null } })).toContain(i18n.t('profile.deletedUser'))
})
