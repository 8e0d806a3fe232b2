import { test } from '@playwright/test'
import { createInstance } from 'i18next'
import path from 'node:path'
import en from '../../mobile/src/locales/en.json'
import ko from '../../mobile/src/locales/ko.json'
import { ROOT_DIRECTORY } from '../support/environment'
import { Marketplace } from '../support/Marketplace'
import { openPhone } from '../support/phone'

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots')
const BROWSER_LOCALES = { ko: 'ko-KR', en: 'en-US' }
const SIZES = [
  { name: '390', width: 390, height: 844, fontScale: 1 },
  { name: '320', width: 320, height: 640, fontScale: 1 },
  { name: '320-large-text', width: 320, height: 640, fontScale: 1.3 },
]
// Lets a sheet finish sliding and a list lay itself out again.
const SETTLING_MS = 400
const HIDE_PUSH_BANNER = '[data-testid="system-notice"] { display: none }'

const i18n = createInstance()
i18n.init({
  resources: { ko: { translation: ko }, en: { translation: en } },
  interpolation: { escapeValue: false },
})

/** Imitates the phone's text size setting, which the browser preview lacks. */
function scaleText(fontScale) {
  const elements = [...document.querySelectorAll('[dir="auto"], input, textarea')]
  const styles = elements.map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element)
    return { element, fontFamily, fontSize, lineHeight }
  })
  for (const { element, fontFamily, fontSize, lineHeight } of styles) {
    if (!fontFamily.includes('Pretendard') || element.closest('[role="tablist"]')) continue
    element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`
    element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`
  }
}

async function captureSizes(page, name, language, showsEnd) {
  for (const { name: sizeName, width, height, fontScale } of SIZES) {
    await page.setViewportSize({ width, height })
    if (fontScale !== 1) await page.evaluate(scaleText, fontScale)
    await page.waitForTimeout(SETTLING_MS)
    if (showsEnd) await scrollToEnd(page)
    const file = path.join(OUTPUT_DIRECTORY, `${language}-${sizeName}`, `${name}.png`)
    await page.screenshot({ path: file, style: HIDE_PUSH_BANNER })
  }
}

/**
 * Captures one state in both languages and every size.
 *
 * `arrange(marketplace)` returns `{ user, path, storage }`. `act(page, t, arranged)` then brings the
 * screen into the state, once per language, so it must leave the arranged data as it was.
 * A `name` that ends in "-end" is scrolled to its end.
 */
export function defineScreenshot(name, arrange, act) {
  test(name, async ({ browser, baseURL }, testInfo) => {
    const marketplace = new Marketplace(testInfo.config.metadata)
    const arranged = await arrange(marketplace)
    const { user, storage } = arranged

    for (const [language, locale] of Object.entries(BROWSER_LOCALES)) {
      if (user) await marketplace.request(user, 'PATCH', '/me', { locale: language })
      const options = { baseURL, locale, storage, deviceScaleFactor: 2 }
      const page = await openPhone(browser, user, arranged.path, options)
      const t = i18n.getFixedT(language)
      await page.getByRole('heading').first().waitFor()
      await page.waitForTimeout(SETTLING_MS)
      await page
        .getByRole('progressbar', { name: t('states.loading') })
        .waitFor({ state: 'hidden' })
      await act?.(page, t, { marketplace, ...arranged })
      await captureSizes(page, name, language, name.endsWith('-end'))
      await page.context().close()
    }
  })
}

async function scrollToEnd(page) {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight
    }
  })
  await page.waitForTimeout(SETTLING_MS)
}

/** Restarts the app without its cache, and lets `handleRequest` answer the API's `apiPath`. */
async function reloadWithoutCache(page, apiUrl, apiPath, handleRequest) {
  await page.route((url) => url.origin === apiUrl && apiPath.test(url.pathname), handleRequest)
  await page.addInitScript(() => localStorage.removeItem('hansap.cache'))
  await page.reload()
}

/** Captures a screen's offline, loading and error states. `apiPath` matches its main request. */
export function defineDataStates(name, arrange, apiPath) {
  defineScreenshot(`${name}-offline`, arrange, (page) => page.context().setOffline(true))
  defineScreenshot(`${name}-loading`, arrange, async (page, t, { marketplace }) => {
    await reloadWithoutCache(page, marketplace.apiUrl, apiPath, () => {})
    await page.getByRole('progressbar', { name: t('states.loading') }).waitFor()
  })
  defineScreenshot(`${name}-error`, arrange, async (page, t, { marketplace }) => {
    await reloadWithoutCache(page, marketplace.apiUrl, apiPath, (route) => route.abort())
    await page.getByText(t('states.errorTitle')).waitFor()
  })
}
