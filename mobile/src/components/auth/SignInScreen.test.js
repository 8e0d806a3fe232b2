import { screen } from '@testing-library/react-native'
import { CLIENT, createClientAccount, createId, createOperatorProfile } from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import {
  advanceTime,
  chooseOption,
  getButton,
  pressButton,
  pressAndroidBack,
  setOnline,
  t,
  typeText,
} from '@/testing/interactions'
import { testOnAndroid } from '@/testing/platformTests'
import { adapters, renderApp, serveAccount } from '@/testing/renderApp'

const challengeId = createId(1)

async function requestCode() {
  await renderApp('/', null)
  await typeText(t('signIn.sms.label'), '010-1234-5678')
  await pressButton(t('signIn.sendCode'))
}

async function signIn(account = createClientAccount()) {
  serveAccount(account)
  server.respond('POST /auth/sessions', { token: 'new-token', user: account })
  await requestCode()
  await typeText(t('signIn.codeLabel'), '123456')
}

beforeEach(() => server.respond('POST /auth/codes', { challengeId }))

describe('the destination step', () => {
  test('replaces any screen of the app while signed out', async () => {
    await renderApp('/chat', null)
    expect(screen).toHavePathname('/sign-in')
  })

  test('offers a retry when the server is unreachable', async () => {
    server.dropConnection('GET /auth/methods')
    await renderApp('/', null)
    await advanceTime(1_000)
    server.respond('GET /auth/methods', { channels: ['email'] })
    await pressButton(t('common.retry'))
    expect(screen.getByLabelText(t('signIn.email.label'))).toBeVisible()
  })

  test('requests a code for an e-mail address in the shown language', async () => {
    await renderApp('/', null)
    await pressButton('한국어')
    await chooseOption(t('signIn.email.channel'))
    await typeText(t('signIn.email.label'), 'kim@example.com')
    await pressButton(t('signIn.sendCode'))
    expect(server.getBodies('POST /auth/codes')).toEqual([
      { channel: 'email', destination: 'kim@example.com', locale: 'ko' },
    ])
  })

  test('shows a refused number beside its field', async () => {
    server.refuse('POST /auth/codes', 422, 'invalid_input', { destination: 'invalid' })
    await requestCode()
    expect(screen.getByText(t('signIn.sms.invalid'))).toBeVisible()
  })

  test('is disabled while offline', async () => {
    await renderApp('/', null)
    await setOnline(false)
    expect(getButton(t('signIn.sendCode'))).toBeDisabled()
  })

  test('opens the privacy page without an account', async () => {
    await renderApp('/', null)
    await pressButton(t('legal.privacy.title'))
    expect(screen.getByText(t('legal.privacy.sections.stored.title'))).toBeVisible()
  })
})

describe('the code step', () => {
  test('submits at the sixth digit and lands on Home', async () => {
    await signIn()
    expect(server.getBodies('POST /auth/sessions')).toEqual([{ challengeId, code: '123456' }])
    expect(screen).toHavePathname('/home')
  })

  test('stores the session', async () => {
    await signIn()
    expect(await adapters.sessionStorage.load()).toEqual({ token: 'new-token', userId: CLIENT.id })
  })

  test('says that a code is incorrect', async () => {
    server.refuse('POST /auth/sessions', 401, 'code_incorrect')
    await requestCode()
    await typeText(t('signIn.codeLabel'), '000000')
    expect(screen.getByText(t('errors.code_incorrect'))).toBeVisible()
  })

  test('answers the new challenge after a resend', async () => {
    server.refuse('POST /auth/sessions', 401, 'code_incorrect')
    await requestCode()
    server.respond('POST /auth/codes', { challengeId: createId(2) })
    await pressButton(t('signIn.resend'))
    await typeText(t('signIn.codeLabel'), '000000')
    expect(server.getBodies('POST /auth/sessions')[0].challengeId).toBe(createId(2))
  })

  test('resends to the destination exactly as it was typed', async () => {
    await renderApp('/', null)
    await chooseOption(t('signIn.email.channel'))
    await typeText(t('signIn.email.label'), 'kim+site@example.com')
    await pressButton(t('signIn.sendCode'))
    await pressButton(t('signIn.resend'))
    expect(server.getBodies('POST /auth/codes')[1].destination).toBe('kim+site@example.com')
  })

  testOnAndroid("returns from the code to the destination on Android's back button", async () => {
    await requestCode()
    await pressAndroidBack()
    expect(screen.getByLabelText(t('signIn.sms.label'))).toHaveDisplayValue('010-1234-5678')
  })
})

describe('first-time setup', () => {
  const newAccount = createClientAccount({ displayName: null })

  test('follows the first sign-in', async () => {
    await signIn(newAccount)
    expect(screen).toHavePathname('/setup')
  })

  test('requires a name', async () => {
    await renderApp('/', newAccount)
    await pressButton(t('setup.start'))
    expect(screen.getByText(t('validation.required'))).toBeVisible()
    expect(server.getRequests('PATCH /me')).toEqual([])
  })

  test("saves the role and name, and opens that role's first tab", async () => {
    await renderApp('/', { ...newAccount, operatorProfile: createOperatorProfile() })
    await chooseOption(t('setup.operator.title'))
    await typeText(t('account.name'), 'Park')
    await pressButton(t('setup.start'))
    expect(server.getBodies('PATCH /me')).toEqual([
      { activeRole: 'operator', displayName: 'Park', locale: 'en' },
    ])
    expect(screen).toHavePathname('/nearby')
  })
})
