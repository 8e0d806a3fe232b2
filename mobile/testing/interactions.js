// What a user or the phone does. Each function returns once the app has finished reacting.
import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Modal, Platform, RefreshControl } from 'react-native'
import { i18n } from '@/src/config/i18n'
import { emitAppState, emitConnection } from './fakeDevice'

// A response renders a component that sends the next request. Effects run only between two `act`s.
const RENDER_PASS_COUNT = 8
const RENDER_PASS_MS = 5

export const t = i18n.t

export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass++) {
    await act(() => jest.advanceTimersByTimeAsync(RENDER_PASS_MS))
  }
}

/** Runs `action`, which changes something outside React, such as a socket event. */
export async function performAction(action) {
  await act(async () => action())
  await advanceTime()
}

export function getButton(name) {
  return screen.getByRole('button', { name })
}

export function queryButton(name) {
  return screen.queryByRole('button', { name })
}

/** Presses the control with `name`. An open sheet is the last in the tree, and covers the others. */
export async function pressButton(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1))
  await advanceTime()
}

export function chooseOption(name) {
  return pressButton(name, 'radio')
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime()
}

export function isSwitchOn(label) {
  const { props } = screen.getByLabelText(label)
  return Platform.OS === 'android' ? props.on : props.value
}

export async function setSwitch(label, isOn) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn)
  await advanceTime()
}

/** Opens the date or time field with `label`, and confirms `value` in its picker. */
export async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label}, `))
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', value)
  await advanceTime()
}

export function pullToRefresh() {
  return performAction(
    () => void screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh(),
  )
}

/** Scrolls the screen's list to `offset`. FlashList's test setup makes each row 100 high. */
export async function scrollList(offset, contentHeight) {
  const list = screen.root.findAll(
    (node) => node.type === 'RCTScrollView' && !node.props.horizontal,
  )
  fireEvent.scroll(list.at(-1), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: contentHeight },
      layoutMeasurement: { width: 400, height: 900 },
    },
  })
  await advanceTime()
}

/** Android gives its back button to an open Modal, and otherwise to the BackHandler listeners. */
export function pressAndroidBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).findLast((node) => node.props.visible)
  if (modal) return performAction(modal.props.onRequestClose)
  return performAction(() => DeviceEventEmitter.emit('hardwareBackPress'))
}

export function setOnline(isOnline) {
  return performAction(() => emitConnection(isOnline))
}

export function setAppState(state) {
  return performAction(() => emitAppState(state))
}

/** Leaves the app in the background for `durationMs`, during which its timers do not run. */
export async function suspendApp(durationMs) {
  await setAppState('background')
  jest.setSystemTime(Date.now() + durationMs)
  await setAppState('active')
}
