import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { pdfDocuments } from './pdfDocuments'

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/record.pdf', numberOfPages: 1 })),
}))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }))

const document = { html: '<h1>작업확인서</h1>', title: '작업확인서' }

test("prints on A4, not on the library's default of US Letter", async () => {
  await pdfDocuments.sharePdf(document)
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: document.html, width: 595, height: 842 }),
  )
})

test('shares the printed file as a PDF on both platforms', async () => {
  await pdfDocuments.sharePdf(document)
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/record.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: document.title,
  })
})
