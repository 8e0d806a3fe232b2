import { showToast } from '@/src/stores/toastStore'
import { getText } from '../texts'
import { BrowserDateTimePicker } from './BrowserDateTimePicker'
import { browserPush } from './browserPush'
import { DrawnSiteMap } from './DrawnSiteMap'
import './preview.css'

const SESSION_KEY = 'hansap.session'
// Set this key to "denied" in localStorage to try the state in which photo access is refused.
const PHOTO_PERMISSION_KEY = 'hansap.development.photoPermission'

const sessionStorage = {
  load: async () => JSON.parse(localStorage.getItem(SESSION_KEY)),
  save: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(SESSION_KEY),
}

async function pickPhoto() {
  if (localStorage.getItem(PHOTO_PERMISSION_KEY) === 'denied') return { status: 'denied' }
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' })
  const file = await new Promise((resolve) => {
    input.onchange = () => resolve(input.files[0])
    input.oncancel = () => resolve(null)
    input.click()
  })
  if (!file) return { status: 'cancelled' }
  return { status: 'picked', uri: URL.createObjectURL(file), sizeBytes: file.size, formFile: file }
}

/** Opens the document in a tab, from which the browser can print it to PDF. */
async function sharePdf({ html }) {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })))
}

/** Every adapter except billing, for a browser. */
export const browserAdapters = {
  sessionStorage,
  push: browserPush,
  crashReporter: { recordError: (error) => console.error(error) },
  imagePicker: { pickPhoto },
  documents: { sharePdf },
  openSystemSettings: () => showToast(getText('settingsText')),
  SiteMap: DrawnSiteMap,
  DateTimePicker: BrowserDateTimePicker,
}
