import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { createOperatorAccount, createOperatorProfile } from '@/testing/factories'
import { server } from '@/testing/fakeServer'
import { pressButton, pressAndroidBack, t, typeText } from '@/testing/interactions'
import { testOnAndroid } from '@/testing/platformTests'
import { renderApp } from '@/testing/renderApp'

const SAVE_ROUTE = 'PUT /me/operator-profile'
const yardAddress = '수원시 영통구 매탄동'

function renderYard() {
  return renderApp('/operator/yard', createOperatorAccount())
}

async function editAddress() {
  await renderYard()
  await typeText(t('yard.address'), yardAddress)
}

describe('saving', () => {
  test('sends the yard and the experience, then closes', async () => {
    server.respond(SAVE_ROUTE, createOperatorProfile())
    await editAddress()
    await typeText(t('yard.experience'), '15')
    await pressButton(t('common.save'))
    expect(server.getBodies(SAVE_ROUTE)).toEqual([{ yardAddress, yearsExperience: 15 }])
    expect(screen).toHavePathname('/nearby')
  })

  test('asks to refine an unknown address', async () => {
    server.refuse(SAVE_ROUTE, 422, 'address_not_found')
    await editAddress()
    await pressButton(t('common.save'))
    expect(screen.getByText(/^Address not found, refine it/)).toBeVisible()
  })

  test('announces a failed save to the screen reader', async () => {
    server.dropConnection(SAVE_ROUTE)
    await editAddress()
    await pressButton(t('common.save'))
    const { announceForAccessibility } = AccessibilityInfo
    expect(announceForAccessibility).toHaveBeenCalledWith(t('errors.network_error'))
  })
})

describe('leaving', () => {
  test('asks nothing without a change', async () => {
    await renderYard()
    await pressButton(t('common.back'))
    expect(screen).toHavePathname('/nearby')
  })

  test('keeps the changes on "Keep editing"', async () => {
    await editAddress()
    await pressButton(t('common.back'))
    await pressButton(t('discard.keep'))
    expect(screen.getByLabelText(t('yard.address'))).toHaveDisplayValue(yardAddress)
  })

  test('drops the changes once confirmed', async () => {
    await editAddress()
    await pressButton(t('common.back'))
    await pressButton(t('discard.confirm'))
    expect(screen).toHavePathname('/nearby')
  })

  testOnAndroid("asks about the changes on Android's back button too", async () => {
    await editAddress()
    await pressAndroidBack()
    expect(screen.getByText(t('discard.title'))).toBeVisible()
  })
})
