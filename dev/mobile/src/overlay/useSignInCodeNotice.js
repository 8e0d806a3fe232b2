import { apiClient, request } from '@/src/api/client'
import { useEffect } from 'react'
import { getText } from '../texts'
import { hideNotice, showNotice } from './NoticeBanner'

const CODE_LIFETIME_MS = 10 * 60 * 1000

async function showLatestCode(destination) {
  const { items } = await request('GET', '/dev/messages', { params: { destination } })
  const [code] = items[items.length - 1].text.match(/\d{6}/)
  showNotice({ title: getText('codeTitle'), body: code, durationMs: CODE_LIFETIME_MS })
}

/** Shows the one-time code that the server's fake sender recorded. */
export function useSignInCodeNotice() {
  useEffect(() => {
    const interceptorId = apiClient.interceptors.response.use((response) => {
      const { url, data } = response.config
      if (url === '/auth/codes') showLatestCode(JSON.parse(data).destination)
      if (url === '/auth/sessions') hideNotice()
      return response
    })
    return () => apiClient.interceptors.response.eject(interceptorId)
  }, [])
}
