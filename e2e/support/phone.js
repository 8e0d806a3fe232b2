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

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' }).last()
}

export function pressButton(page, name) {
  return getButton(page, name).click()
}

/** Text on the screen in front. The preview keeps covered screens in the document, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true })
}
