import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

const A4_POINTS = { width: 595, height: 842 }
// iOS ignores the CSS page margin, and Android ignores this option.
const MARGIN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 }

export const pdfDocuments = {
  async sharePdf({ html, title }) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS })
    await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title })
  },
}
