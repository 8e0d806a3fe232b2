import { openURL } from 'expo-linking'
import { openInMapApp } from './externalLinks'

jest.mock('expo-linking', () => ({ openURL: jest.fn() }))

const ADDRESS = '둔전리 150 #2&3'
const ENCODED_ADDRESS = '%EB%91%94%EC%A0%84%EB%A6%AC%20150%20%232%263'

test.each([
  ['kakao', `kakaomap://search?q=${ENCODED_ADDRESS}`],
  ['naver', `nmap://search?query=${ENCODED_ADDRESS}&appname=kr.hansap.app`],
  ['tmap', `tmap://search?name=${ENCODED_ADDRESS}`],
])('%s searches for the address text', async (mapApp, expectedUrl) => {
  await openInMapApp(mapApp, ADDRESS)
  expect(openURL.mock.calls).toEqual([[expectedUrl]])
})

test('the web map replaces an app that is not installed', async () => {
  openURL.mockRejectedValueOnce(new Error('Unable to open URL'))
  expect(await openInMapApp('kakao', ADDRESS)).toBe(true)
  expect(openURL).toHaveBeenLastCalledWith(`https://map.kakao.com/link/search/${ENCODED_ADDRESS}`)
})
