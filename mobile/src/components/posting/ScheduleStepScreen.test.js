import { screen } from '@testing-library/react-native'
import {
  COMPLETED,
  createAssignedOrder,
  createOrder,
  createPage,
  NOW,
  ORDER_ID,
} from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import {
  advanceTime,
  chooseOption,
  getButton,
  pickValue,
  pressButton,
  pressAndroidBack,
  setOnline,
  t,
  typeText,
} from '@/testing/interactions'
import { testOnAndroid } from '@/testing/platformTests'
import { openScheduleStep, openTypeStep, SITE_ADDRESS } from '@/testing/postingSteps'
import { renderApp } from '@/testing/renderApp'

function getIdempotencyKeys() {
  return server.getRequests('POST /orders').map(({ headers }) => headers['Idempotency-Key'])
}

beforeEach(() => {
  server.respond('POST /orders', createOrder())
  server.respond('GET /orders/{orderId}', createOrder())
})

describe('a General order', () => {
  test('is posted for tomorrow in Korea', async () => {
    await openScheduleStep()
    await typeText(t('post.fields.description'), 'Drain trench')
    await pressButton(t('post.submit'))
    expect(server.getBodies('POST /orders')).toEqual([
      {
        type: 'general',
        workDate: '2026-03-11',
        endDate: null,
        startTime: '07:00',
        siteAddress: SITE_ADDRESS,
        bucketClass: '0.6',
        undercarriage: null,
        attachments: [],
        priceKrw: 400_000,
        paymentTerm: null,
        description: 'Drain trench',
        accessNote: null,
      },
    ])
  })

  test('opens Order detail, from which back leads to Home', async () => {
    await openScheduleStep()
    await pressButton(t('post.submit'))
    expect(screen).toHavePathname(`/orders/${ORDER_ID}`)
    await pressButton(t('common.back'))
    expect(screen).toHavePathname('/home')
  })

  test('takes an address from the suggestions', async () => {
    server.respond('GET /addresses/suggestions', createPage([{ address: '수원시 영통구 매탄동' }]))
    await openScheduleStep()
    await advanceTime(200)
    await pressButton('수원시 영통구 매탄동')
    const field = screen.getByLabelText(t('post.fields.siteAddress'))
    expect(field).toHaveDisplayValue('수원시 영통구 매탄동')
  })

  test('cannot be posted offline', async () => {
    await openScheduleStep()
    await setOnline(false)
    expect(getButton(t('post.submit'))).toBeDisabled()
  })

  testOnAndroid("goes back one step on Android's back button", async () => {
    await openScheduleStep()
    await pressAndroidBack()
    expect(screen.getByLabelText(t('post.fields.priceKrw'))).toHaveDisplayValue('400,000')
  })
})

describe('a failed post', () => {
  test('asks to refine an unknown address, and keeps it', async () => {
    server.refuse('POST /orders', 422, 'address_not_found')
    await openScheduleStep()
    await pressButton(t('post.submit'))
    expect(screen.getAllByText(/^Address not found, refine it/)[0]).toBeVisible()
    expect(screen.getByLabelText(t('post.fields.siteAddress'))).toHaveDisplayValue(SITE_ADDRESS)
  })

  test('repeats the same draft and Idempotency-Key after a timeout', async () => {
    const release = server.hold('POST /orders')
    await openScheduleStep()
    await pressButton(t('post.submit'))
    await advanceTime(15_000)
    release()
    await pressButton(t('post.submit'))

    const [firstKey, secondKey] = getIdempotencyKeys()
    const [firstBody, secondBody] = server.getBodies('POST /orders')
    expect(firstKey).toEqual(expect.any(String))
    expect([secondKey, secondBody]).toEqual([firstKey, firstBody])
  })

  test('takes a new Idempotency-Key once the server reports the first as used', async () => {
    server.refuse('POST /orders', 409, 'idempotency_key_reused')
    await openScheduleStep()
    await pressButton(t('post.submit'))
    await pressButton(t('post.submit'))
    expect(new Set(getIdempotencyKeys()).size).toBe(2)
  })
})

describe('a Monthly order', () => {
  test('is blocked by an end-date error for a 20-day range', async () => {
    await openScheduleStep('monthly')
    await pickValue(t('post.fields.endDate'), '2026-03-31')
    await pressButton(t('post.submit'))
    expect(screen.getByText(t('validation.endDateTooEarly', { date: 'Sat, Apr 11' }))).toBeVisible()
    expect(server.getRequests('POST /orders')).toEqual([])
  })

  test('moves an untouched end date with the start date', async () => {
    await openScheduleStep('monthly')
    await pickValue(t('post.startDate'), '2026-03-31')
    await pressButton(t('post.submit'))
    expect(server.getBodies('POST /orders')).toMatchObject([
      { type: 'monthly', workDate: '2026-03-31', endDate: '2026-04-30', priceKrw: null },
    ])
  })
})

describe('an Urgent order', () => {
  test('refuses a start under 90 minutes ahead', async () => {
    await openScheduleStep('urgent')
    await pickValue(t('post.urgentStartTime'), '11:29')
    await pressButton(t('post.submit'))
    expect(screen.getByText(t('validation.urgentTooSoon', { minutes: 90 }))).toBeVisible()
  })

  describe("at 22:30 on the server's clock", () => {
    beforeEach(async () => {
      server.setClockOffset(new Date('2026-03-10T22:30:00+09:00') - NOW)
      await openTypeStep()
      await chooseOption(t('order.types.urgent.title'))
    })

    test('cannot go on', () => {
      expect(screen.getByText(t('post.tooLateTitle'))).toBeVisible()
      expect(getButton(t('common.next'))).toBeDisabled()
    })

    test('offers a General order instead', async () => {
      await pressButton(t('post.switchToGeneral'))
      expect(screen.getByRole('radio', { name: t('order.types.general.title') })).toBeChecked()
    })
  })
})

test('"Post again" repeats a past order in two presses from Home', async () => {
  const pastOrder = createAssignedOrder({ ...COMPLETED, description: 'Drain trench' })
  server.respond('GET /me/orders', ({ params }) =>
    createPage(params.phase === 'past' ? [pastOrder] : []),
  )
  server.respond('GET /orders/{orderId}', pastOrder)
  await renderApp('/home')
  await pressButton('Post again')
  await pressButton(t('post.submit'))
  expect(server.getBodies('POST /orders')).toMatchObject([
    { workDate: '2026-03-11', description: 'Drain trench', priceKrw: 400_000 },
  ])
})
