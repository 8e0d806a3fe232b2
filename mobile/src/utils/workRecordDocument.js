// The printable work record (작업확인서). Mustache escapes every value, so users' text stays text.
import Mustache from 'mustache'
import { i18n } from '@/src/config/i18n'
import { colors } from '@/src/config/theme'
import { formatDate, formatInstant } from './formatDates'
import { formatWon } from './formatNumbers'
import { formatMachine, formatPricePeriod, formatUserName, joinParts } from './formatOrders'

const TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}}</title>
<style>
  @page { size: A4; margin: 14mm; }
  body { font: 13px/1.5 sans-serif; color: ${colors.text}; }
  h1 { padding-bottom: 8px; border-bottom: 4px solid ${colors.accent}; font-size: 26px; }
  table { width: 100%; margin-bottom: 20px; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 8px 10px; border: 1px solid ${colors.inputBorder}; text-align: left; }
  th { background: ${colors.background}; white-space: nowrap; }
  td { overflow-wrap: anywhere; white-space: pre-wrap; }
  .facts th { width: 20%; }
  .short { width: 1%; white-space: nowrap; }
  .unconfirmed { color: ${colors.danger}; font-weight: bold; }
  footer { color: ${colors.textMuted}; font-size: 11px; }
</style>
</head>
<body>
<h1>{{title}}</h1>
<table class="facts">
{{#facts}}<tr><th>{{label}}</th><td>{{value}}</td></tr>{{/facts}}
</table>
<table>
<thead><tr>{{#columns}}<th>{{.}}</th>{{/columns}}</tr></thead>
{{#rows}}<tr>
<td class="short">{{date}}</td><td class="short">{{hours}}</td><td>{{note}}</td>
<td class="short {{^isConfirmed}}unconfirmed{{/isConfirmed}}">{{status}}</td>
</tr>{{/rows}}
<tr><th colspan="4">{{total}}</th></tr>
</table>
<footer>{{footer}}</footer>
</body>
</html>`

function getDocumentText(key, values) {
  return i18n.t(`workRecord.document.${key}`, values)
}

function formatHours(records) {
  return i18n.t('dates.hours', { count: records.reduce((sum, record) => sum + record.hours, 0) })
}

function buildFacts(order, client, operator) {
  const dates = [order.workDate, order.endDate].filter(Boolean)
  const price = [
    formatWon(order.agreedPriceKrw),
    formatPricePeriod(order),
    i18n.t('order.vatExcluded'),
  ]
  const values = {
    client: formatUserName(client),
    operator: formatUserName(operator),
    site: order.siteAddress,
    period: dates.map((date) => formatDate(date, 'dayWithYear')).join(' – '),
    machine: formatMachine(order),
    price: joinParts(price),
    payment: order.paymentTerm && i18n.t(`order.paymentTerms.${order.paymentTerm}`),
    description: order.description,
    state: i18n.t(`order.states.${order.state}`),
  }
  return Object.entries(values)
    .filter(([, value]) => value)
    .map(([name, value]) => ({ label: getDocumentText(name), value }))
}

function buildRow(record) {
  const { workDate, note, confirmedAt } = record
  return {
    date: formatDate(workDate, 'dayWithYear'),
    hours: formatHours([record]),
    note,
    isConfirmed: confirmedAt !== null,
    status: confirmedAt
      ? getDocumentText('confirmedAt', { time: formatInstant(confirmedAt, 'dayAndTime') })
      : getDocumentText('unconfirmed'),
  }
}

export function renderWorkRecordHtml({ order, client, operator, records, now }) {
  return Mustache.render(TEMPLATE, {
    language: i18n.language,
    title: i18n.t('workRecord.title'),
    facts: buildFacts(order, client, operator),
    columns: ['date', 'hours', 'note', 'confirmation'].map((name) => getDocumentText(name)),
    rows: records.map(buildRow),
    total: getDocumentText('total', {
      hours: formatHours(records),
      confirmedHours: formatHours(records.filter((record) => record.confirmedAt)),
    }),
    footer: getDocumentText('footer', {
      orderId: order.id,
      date: formatInstant(now, 'dayWithYear'),
    }),
  })
}
