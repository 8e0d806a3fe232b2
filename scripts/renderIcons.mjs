// Renders the app icon, adaptive icons, notification icon and splash image from the illustration.
import { chromium } from '@playwright/test'
import { readFileSync } from 'node:fs'
import chromiumOptions from './chromium.js'

const { colors } = JSON.parse(readFileSync('mobile/src/config/brandColors.json', 'utf8'))
const illustration = readFileSync('mobile/assets/illustrations/excavator.svg', 'utf8')

const onDark = illustration
  .replaceAll(colors.header, '#8A857B')
  .replace('<g fill="#8A857B"', `<g fill="${colors.header}"`)
// Android tints these by their alpha channel, so the window and the wheels are cut out.
const cutOut = illustration
  .replace(/#DCEBF2|#8A857B/g, 'black')
  .replace(/#[0-9A-F]{6}/g, 'white')
  .replace(
    /(<svg[^>]*>)([^]*)<\/svg>/,
    '$1<mask id="m">$2</mask><rect width="160" height="110" fill="white" mask="url(#m)"/></svg>',
  )

// `scale` is the drawing's share of the width. A launcher may crop all but the middle 61%.
const IMAGES = [
  { name: 'icon', svg: onDark, size: 1024, scale: 0.78, background: colors.header },
  { name: 'adaptive-icon', svg: onDark, size: 1024, scale: 0.52 },
  { name: 'adaptive-icon-monochrome', svg: cutOut, size: 1024, scale: 0.52 },
  { name: 'notification-icon', svg: cutOut, size: 96, scale: 1 },
  { name: 'splash', svg: onDark, size: 1024, scale: 0.78 },
]

const browser = await chromium.launch(chromiumOptions.getLaunchOptions())
for (const { name, svg, size, scale, background } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } })
  await page.setContent(`
    <body style="margin:0; height:100vh; display:grid; place-items:center; background:${background ?? 'none'}">
      <div style="width:${scale * 100}vw; display:grid">${svg}</div>
    </body>`)
  await page.screenshot({ path: `mobile/assets/images/${name}.png`, omitBackground: !background })
}
await browser.close()
