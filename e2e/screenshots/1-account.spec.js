import { test } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import { openAsClient, openAsNewClient, openAsNewOperator, openAsOperator } from './arrangements'
import { defineDataStates, defineScreenshot } from './capture'
import { Marketplace, PHOTO_PATH } from '../support/Marketplace'
import { pressButton } from '../support/phone'

const LAST_URGENT_HOUR = 19

// The files run in name order, because later ones move the clock past the seeded orders.
test.beforeAll(async () => {
  const marketplace = new Marketplace(test.info().config.metadata)
  const koreanHour = ((await marketplace.advanceClock(0)).getUTCHours() + 9) % 24
  if (koreanHour > LAST_URGENT_HOUR) await marketplace.advanceToTimeOfDay('06:00')
})

const openSignedOut = () => ({ path: '/sign-in' })

async function requestCode(page, t) {
  await page.getByRole('radio', { name: t('signIn.email.channel') }).click()
  await page.getByRole('textbox').fill(`${randomUUID().slice(0, 6)}@example.com`)
  await pressButton(page, t('signIn.sendCode'))
  return (await page.getByTestId('system-notice').textContent()).match(/\d{6}/)[0]
}

function openLicence(status) {
  return async (marketplace) => {
    const user = await marketplace.createOperator()
    const reason = status === 'rejected' ? "'사진이 흐려 면허 종류를 읽을 수 없어요.'" : 'NULL'
    marketplace.executeSql(`UPDATE operator_profiles SET licence_status = '${status}',
      licence_rejection_reason = ${reason} WHERE user_id = '${user.id}'`)
    return { user, path: '/operator/licence' }
  }
}

defineScreenshot('sign-in', openSignedOut)
defineScreenshot('sign-in-invalid', openSignedOut, async (page, t) => {
  await page.getByRole('textbox').fill('010-12')
  await pressButton(page, t('signIn.sendCode'))
})
defineScreenshot('sign-in-code', openSignedOut, requestCode)
defineScreenshot('setup', openSignedOut, async (page, t) => {
  const code = await requestCode(page, t)
  await page.getByRole('textbox').fill(code)
  await page.getByText(t('setup.client.title')).waitFor()
})

defineScreenshot('profile', openAsOperator('/profile'))
defineScreenshot('profile-end', openAsOperator('/profile'))
defineDataStates('profile', openAsOperator('/profile'), /^\/users\//)
defineScreenshot('profile-new', openAsNewOperator('/profile'))
defineScreenshot('profile-of-operator', async (marketplace) => ({
  user: await marketplace.createClient(),
  path: `/users/${(await marketplace.signIn('senior@example.com')).id}`,
}))
defineScreenshot('profile-of-client', async (marketplace) => ({
  user: await marketplace.createOperator(),
  path: `/users/${(await marketplace.signIn('contractor@example.com')).id}`,
}))
defineScreenshot('yard', openAsOperator('/operator/yard'))
defineScreenshot('yard-discard-sheet', openAsOperator('/operator/yard'), async (page, t) => {
  await page.getByLabel(t('yard.experience')).fill('15')
  await pressButton(page, t('common.back'))
})
defineScreenshot('equipment-invalid', openAsOperator('/operator/equipment/new'), (page, t) =>
  pressButton(page, t('common.save')),
)
defineScreenshot('equipment-delete-sheet', openAsOperator('/profile'), async (page, t) => {
  await pressButton(page, /DX140W/)
  await pressButton(page, t('equipment.delete'))
})

for (const status of ['none', 'pending', 'verified', 'rejected']) {
  defineScreenshot(`licence-${status}`, openLicence(status))
}
defineScreenshot('licence-picked', openLicence('none'), async (page, t) => {
  page.once('filechooser', (chooser) => chooser.setFiles(PHOTO_PATH))
  await pressButton(page, t('licence.pick'))
})
defineScreenshot(
  'licence-denied',
  openAsNewOperator('/operator/licence', { 'hansap.development.photoPermission': 'denied' }),
  (page, t) => pressButton(page, t('licence.pick')),
)

defineScreenshot('subscription', openAsOperator('/subscription'))
defineDataStates('subscription', openAsOperator('/subscription'), /^\/subscription$/)
defineScreenshot(
  'subscription-unavailable',
  openAsOperator('/subscription', { 'hansap.development.billing': 'unavailable' }),
)
defineScreenshot('subscription-limit', async (marketplace) => {
  const user = await marketplace.createOperator()
  const period = (await marketplace.getDate(0)).slice(0, 7)
  marketplace.executeSql(`UPDATE operator_profiles SET monthly_action_count = 5,
    monthly_action_period = '${period}' WHERE user_id = '${user.id}'`)
  return { user, path: '/subscription?reason=limit' }
})

defineScreenshot('settings', openAsClient('/settings'))
defineScreenshot('settings-sign-out-sheet', openAsClient('/settings'), (page, t) =>
  pressButton(page, t('settings.signOut')),
)
defineScreenshot('settings-delete-sheet', openAsOperator('/settings'), (page, t) =>
  pressButton(page, t('deletion.open')),
)
defineScreenshot('settings-account', openAsClient('/settings/account'))
defineScreenshot('settings-notifications', async (marketplace) => {
  const user = await marketplace.createOperator()
  await marketplace.request(user, 'PATCH', '/me', { quietHours: { start: '22:00', end: '06:00' } })
  return { user, path: '/settings/notifications' }
})
defineScreenshot('blocked-users', async (marketplace) => {
  const user = await marketplace.createClient()
  const blocked = await marketplace.createOperator('강기사')
  await marketplace.request(user, 'POST', '/blocks', { blockedId: blocked.id, reason: '욕설·협박' })
  return { user, path: '/settings/blocked' }
})
for (const name of ['terms', 'privacy', 'credits']) {
  defineScreenshot(`legal-${name}`, openAsNewClient(`/legal/${name}`))
}
defineScreenshot('not-found', openAsNewClient('/no-such-screen'))
defineScreenshot('crash', openAsNewClient('/settings'), async (page, t) => {
  // A name that is not a string makes its card throw.
  await page.route('**/blocks', (route) =>
    route.fulfill({ json: { items: [{ id: 'broken', blockedName: {} }], nextCursor: null } }),
  )
  await pressButton(page, t('block.listTitle'))
  await page.getByText(t('crash.title')).waitFor()
})
