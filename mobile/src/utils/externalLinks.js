import * as Linking from 'expo-linking'

// The links search by address text, because an order's coordinates are only its area's centre.
const MAP_APP_URLS = {
  kakao: (query) => [`kakaomap://search?q=${query}`, `https://map.kakao.com/link/search/${query}`],
  naver: (query) => [
    `nmap://search?query=${query}&appname=kr.hansap.app`,
    `https://map.naver.com/p/search/${query}`,
  ],
  tmap: (query) => [`tmap://search?name=${query}`],
}

export const MAP_APPS = Object.keys(MAP_APP_URLS)

/** Opens the first URL that the phone can handle, and returns whether there was one. */
async function openFirstUrl(urls) {
  for (const url of urls) {
    try {
      await Linking.openURL(url)
      return true
    } catch {
      // No installed app handles this URL.
    }
  }
  return false
}

export function openInMapApp(mapApp, address) {
  return openFirstUrl(MAP_APP_URLS[mapApp](encodeURIComponent(address)))
}

export function dialPhoneNumber(phoneNumber) {
  return openFirstUrl([`tel:${phoneNumber.replace(/\D/g, '')}`])
}
