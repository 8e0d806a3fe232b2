import { screen } from '@testing-library/react-native'
import { createId, createOperatorAccount, createPage, NOW, OPERATOR } from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { chooseOption, pressButton, t, typeText } from '@/testing/interactions'
import { testLoadingStates } from '@/testing/loadingStates'
import { adapters, renderApp } from '@/testing/renderApp'

const SIGN_OUT_ROUTE = 'DELETE /auth/sessions/current'

describe('preferences', () => {
  test('switching the role replaces the tabs and stays on Settings', async () => {
    await renderApp('/settings', createOperatorAccount({ activeRole: 'client' }))
    await chooseOption(t('roles.operator'))
    expect(screen).toHavePathname('/settings')
    expect(screen.getByText(t('tabs.nearby'))).toBeVisible()
    expect(screen.queryByText(t('tabs.home'))).toBeNull()
  })

  test('switching the language saves it and translates the screen', async () => {
    await renderApp('/settings')
    await chooseOption('한국어')
    expect(server.getBodies('PATCH /me')).toEqual([{ locale: 'ko' }])
    expect(screen.getByText(t('settings.signOut', { lng: 'ko' }))).toBeVisible()
  })

  test.each(['terms', 'privacy', 'credits'])('the %s page has its sections', async (name) => {
    await renderApp(`/legal/${name}`)
    const [section] = Object.values(t(`legal.${name}.sections`, { returnObjects: true }))
    expect(screen.getByText(section.text)).toBeVisible()
  })
})

describe('the contact number', () => {
  async function saveNumber(phone) {
    await typeText(t('account.phone'), phone)
    await pressButton(t('common.save'))
  }

  beforeEach(async () => {
    await renderApp('/settings')
    await pressButton(t('account.addPhone'))
  })

  test('shows on Settings after the save', async () => {
    await saveNumber('010-1234-5678')
    expect(screen.getByText('010-1234-5678')).toBeVisible()
  })

  test("shows the server's refusal beside its field", async () => {
    server.refuse('PATCH /me', 422, 'invalid_input', { phone: 'invalid' })
    await saveNumber('12')
    expect(screen.getByText(t('account.phoneInvalid'))).toBeVisible()
  })
})

describe('blocked users', () => {
  const blocks = createPage([
    {
      id: createId(1),
      blockedId: OPERATOR.id,
      blockedName: OPERATOR.displayName,
      reason: 'Spam',
      orderId: null,
      createdAt: NOW.toISOString(),
    },
  ])

  testLoadingStates({
    open: () => renderApp('/settings/blocked'),
    route: 'GET /blocks',
    body: blocks,
    expectedText: OPERATOR.displayName,
  })

  test('unblocking the last one leaves the empty state', async () => {
    server.respond('GET /blocks', blocks)
    server.respond('DELETE /blocks/{blockId}', () => server.respond('GET /blocks', createPage()))
    await renderApp('/settings/blocked')
    await pressButton(t('block.lift'))
    expect(screen.getByText(t('block.emptyTitle'))).toBeVisible()
  })
})

describe('signing out', () => {
  async function signOut() {
    await renderApp('/settings')
    await pressButton(t('settings.signOut'))
    await pressButton(t('settings.signOut'))
  }

  test('revokes the session and forgets it', async () => {
    server.respond(SIGN_OUT_ROUTE)
    await signOut()
    expect(server.getRequests(SIGN_OUT_ROUTE)).toHaveLength(1)
    expect(await adapters.sessionStorage.load()).toBeNull()
    expect(screen).toHavePathname('/sign-in')
  })

  test('leaves a usable sign-in form', async () => {
    server.respond(SIGN_OUT_ROUTE)
    await signOut()
    expect(screen.getByLabelText(t('signIn.sms.label'))).toBeVisible()
  })

  test('keeps the session when the server could not revoke it', async () => {
    server.dropConnection(SIGN_OUT_ROUTE)
    await signOut()
    expect(screen.getByText(t('errors.network_error'))).toBeVisible()
    expect(await adapters.sessionStorage.load()).not.toBeNull()
  })
})

describe('deleting the account', () => {
  async function deleteAccount() {
    await renderApp('/settings')
    await pressButton(t('deletion.open'))
    await pressButton(t('deletion.confirm'))
  }

  test('ends at sign-in', async () => {
    server.respond('DELETE /me')
    await deleteAccount()
    expect(screen).toHavePathname('/sign-in')
  })

  test('is explained when a job prevents it', async () => {
    server.refuse('DELETE /me', 409, 'deletion_blocked')
    await deleteAccount()
    expect(screen.getByText(t('errors.deletion_blocked'))).toBeVisible()
  })
})
