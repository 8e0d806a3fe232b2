import { test as baseTest, expect } from '@playwright/test'
import { HOUR_MS, Marketplace } from './Marketplace'
import { openPhone } from './phone'

export const test = baseTest.extend({
  /** The server at 09:00 in Korea, with every earlier test's open order expired. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  marketplace: async ({}, use, testInfo) => {
    const marketplace = new Marketplace(testInfo.config.metadata)
    await marketplace.advanceClock(8 * 24 * HOUR_MS)
    await marketplace.advanceToTimeOfDay('09:00')
    await use(marketplace)
  },

  /** Opens the app in English as a user. An uncaught error in any phone fails the test. */
  openApp: async ({ browser, baseURL }, use) => {
    const pages = []
    const pageErrors = []
    await use(async (user, path, options) => {
      const page = await openPhone(browser, user, path, { baseURL, locale: 'en-US', ...options })
      page.on('pageerror', (error) => pageErrors.push(error))
      pages.push(page)
      return page
    })
    await Promise.all(pages.map((page) => page.context().close()))
    expect(pageErrors).toEqual([])
  },
})

export async function expectText(page, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()
}

export async function expectNoText(page, text) {
  await expect(page.getByText(text).filter({ visible: true })).toHaveCount(0)
}

/** Waits until the kinds of the pushes that `user` has received include `kind`. */
export async function expectPush(marketplace, user, kind) {
  await expect.poll(() => marketplace.getPushKinds(user)).toContain(kind)
}
