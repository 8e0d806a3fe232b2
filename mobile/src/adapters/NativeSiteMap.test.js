import { render, screen } from '@testing-library/react-native'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { isMapAvailable, NativeSiteMap } from './NativeSiteMap'

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Circle: 'Circle' }))

test('needs a key on Android only', () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = false
  expect(isMapAvailable()).toBe(Platform.OS === 'ios')
})

test('is available with a key', () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = true
  expect(isMapAvailable()).toBe(true)
})

test('centres the map and its circle on the site', () => {
  render(<NativeSiteMap lat={37.27} lng={127.22} />)
  const center = { latitude: 37.27, longitude: 127.22 }
  expect(screen.UNSAFE_getByType('MapView').props.region).toMatchObject(center)
  expect(screen.UNSAFE_getByType('Circle').props.center).toEqual(center)
})

test('keeps touches from the map with a plain view', () => {
  render(<NativeSiteMap lat={37.27} lng={127.22} />)
  expect(screen.toJSON()).toMatchObject({ type: 'View', props: { pointerEvents: 'none' } })
})
