/* global __dirname */
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { i18n } from '@/src/config/i18n'
import { getEnumValues } from '@/testing/apiContract'
import en from './en.json'
import ko from './ko.json'

const SOURCE_DIRECTORY = path.join(__dirname, '..')
const PLURAL_SUFFIX = /_(one|other)$/

function listEntries(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  )
}

/** Each key without its plural suffix, mapped to its text. */
function flattenTexts(texts) {
  return new Map(listEntries(texts).map(([key, text]) => [key.replace(PLURAL_SUFFIX, ''), text]))
}

function listPlaceholders(text) {
  return [...new Set(text.match(/\{\{\w+\}\}/g))].sort()
}

/** Every string literal in the source that has the form of a key in one of the top-level groups. */
function listLiteralKeys() {
  const keyPattern = new RegExp(`(?<=')(${Object.keys(en).join('|')})(\\.\\w+)+(?=')`, 'g')
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => /(?<!\.test|\.benchmark)\.js$/.test(file))
    .flatMap((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8').match(keyPattern))
    .filter(Boolean)
}

function hasText(key) {
  return i18n.exists(key, { lng: 'en', fallbackLng: false, count: 2 })
}

const englishTexts = flattenTexts(en)
const koreanTexts = flattenTexts(ko)

test('both languages have the same keys', () => {
  expect([...koreanTexts.keys()].sort()).toEqual([...englishTexts.keys()].sort())
})

test('both languages have the same placeholders', () => {
  for (const [key, text] of englishTexts) {
    expect([key, listPlaceholders(koreanTexts.get(key))]).toEqual([key, listPlaceholders(text)])
  }
})

test('Korean keys have no plural suffix, since Hermes lacks the rules to choose one', () => {
  expect(listEntries(ko).filter(([key]) => PLURAL_SUFFIX.test(key))).toEqual([])
})

test('every literal key in the source exists', () => {
  const keys = listLiteralKeys()
  expect(keys).toContain('common.retry')
  expect(keys.filter((key) => !hasText(key))).toEqual([])
})

test.each([
  ['errors.%', 'ErrorResponse', 'code'],
  ['bids.states.%', 'BidState'],
  ['licence.%.title', 'LicenceStatus'],
  ['machines.attachments.%', 'Attachment'],
  ['machines.undercarriages.%', 'Undercarriage'],
  ['noShow.statuses.%.title', 'NoShowStatus'],
  ['order.paymentTerms.%', 'PaymentTerm'],
  ['order.states.%', 'OrderState'],
  ['order.types.%.name', 'OrderType'],
  ['order.warnings.%', 'OrderWarning'],
  ['rating.tags.%', 'RatingTag'],
  ['subscription.tiers.%', 'Tier'],
])("%s has a text for every value of the server's %s", (keyTemplate, ...schemaPath) => {
  const keys = getEnumValues(...schemaPath).map((value) => keyTemplate.replace('%', value))
  expect(keys.filter((key) => !hasText(key))).toEqual([])
})
