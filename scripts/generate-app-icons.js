// Draws the app icon, Android's adaptive and notification icons, and the splash image into assets/.
const fs = require('node:fs')
const path = require('node:path')

const { chromium } = require('@playwright/test')

const { launchOptions } = require('../e2e/support/chromium')

const FONT_PATH = require.resolve('@expo-google-fonts/pacifico/400Regular/Pacifico_400Regular.ttf')
const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets')

const BACKGROUND = `
  <linearGradient id="brand" x2="0" y2="1">
    <stop stop-color="#0F7566" /><stop offset="1" stop-color="#0A5C55" />
  </linearGradient>
  <rect width="1024" height="1024" fill="url(#brand)" />`

const WORDMARK = '<text x="512" y="580" font-size="300" text-anchor="middle">Tossup</text>'

/** The wordmark's initial beside a tossed coin, scaled about the centre of the 1024-unit canvas. */
function drawMark({ scale, faceColor = '#FFD27A', edgeColor = '#F2A81D' }) {
  return `
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
      <text x="440" y="790" font-size="640" text-anchor="middle">T</text>
      <g transform="translate(690 610) rotate(-32) scale(1.35)">
        <path d="M-104 0v30a104 58 0 0 0 208 0v-30z" fill="${edgeColor}" />
        <ellipse rx="104" ry="58" fill="${faceColor}" />
        <ellipse rx="68" ry="35" fill="none" stroke="${edgeColor}" stroke-width="9" />
      </g>
    </g>`
}

const IMAGES = [
  { name: 'icon.png', size: 1024, content: BACKGROUND + drawMark({ scale: 1 }) },
  // Launchers may mask everything outside the central 61%.
  { name: 'adaptive-icon.png', size: 1024, content: drawMark({ scale: 0.6 }) },
  { name: 'splash-icon.png', size: 1024, content: WORDMARK },
  // Android uses only this image's alpha channel.
  {
    name: 'notification-icon.png',
    size: 96,
    content: drawMark({ scale: 1.2, faceColor: '#FFF', edgeColor: '#FFF' }),
  },
]

async function generateImages() {
  const font = fs.readFileSync(FONT_PATH).toString('base64')
  const browser = await chromium.launch(launchOptions)
  const page = await browser.newPage()

  for (const { name, size, content } of IMAGES) {
    await page.setViewportSize({ width: size, height: size })
    await page.setContent(`
      <style>
        @font-face { font-family: Pacifico; src: url(data:font/ttf;base64,${font}) }
        body { margin: 0 }
        svg { display: block; font-family: Pacifico; fill: #FFF }
      </style>
      <svg viewBox="0 0 1024 1024">${content}</svg>`)
    await page.evaluate('document.fonts.ready')
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name), omitBackground: true })
  }
  await browser.close()
}

generateImages()
