import { screen } from '@testing-library/react-native'
import { server } from './fakeServer'
import { advanceTime, pressButton, setOnline, t } from './interactions'

const AUTOMATIC_RETRY_DELAY_MS = 1_000

/**
 * Defines the loading, error and offline tests of a screen whose data comes from `route`.
 *
 * @param {object} options
 * @param {() => Promise<void>} options.open Renders the screen.
 * @param {string} options.route
 * @param {unknown} options.body A response with which the screen shows `expectedText`.
 * @param {string | RegExp} options.expectedText
 */
export function testLoadingStates({ open, route, body, expectedText }) {
  test('shows a skeleton while it loads', async () => {
    server.hold(route)
    await open()
    expect(screen.getByLabelText(t('states.loading'))).toBeVisible()
  })

  test('loads on a retry after an error', async () => {
    server.dropConnection(route)
    await open()
    await advanceTime(AUTOMATIC_RETRY_DELAY_MS)
    expect(screen.getByText(t('errors.network_error'))).toBeVisible()

    server.respond(route, body)
    await pressButton(t('common.retry'))
    expect(screen.getByText(expectedText)).toBeVisible()
  })

  test('keeps its data under the Offline label', async () => {
    server.respond(route, body)
    await open()
    await setOnline(false)
    expect(screen.getByText('Offline')).toBeVisible()
    expect(screen.getByText(expectedText)).toBeVisible()
  })
}
