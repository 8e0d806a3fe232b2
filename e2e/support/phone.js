// Opens the browser preview as a user's phone.

/** Opens `path` in a new browser context, signed in as `user` if there is one. */
export async function openPhone(browser, user, path = '/', { storage, ...contextOptions } = {}) {
  const entries = {
    ...(user && {
      'hansap.session': JSON.stringify({ token: user.token, userId: user.id }),
      'hansap.development.pushToken': user.pushToken,
    }),
    ...storage,
  }
  const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }))
  const context = await browser.newContext({
    storageState: { cookies: [], origins: [{ origin: contextOptions.baseURL, localStorage }] },
    ...contextOptions,
  })
  const page = await context.newPage()
  await page.goto(path)
  return page
}

// The preview keeps covered screens in the document, so elements are selected by role. The last
// match is the one in an open sheet.
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' }).last()
}

export function pressButton(page, name) {
  return getButton(page, name).click()
}

export function chooseOption(page, name) {
  return page.getByRole('radio', { name }).last().click()
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text)
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click()
}

/** Sets a date or time field through its picker. */
export async function pickValue(page, label, value) {
  await pressButton(page, new RegExp(`^${label},`))
  await page.getByRole('dialog').locator('input').fill(value)
  await pressButton(page, 'OK')
}

export function tapPush(page, text) {
  return page.getByTestId('system-notice').filter({ hasText: text }).click()
}
