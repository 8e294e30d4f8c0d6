import fs from 'node:fs'
import path from 'node:path'

import { chromium } from '@playwright/test'
import chunk from 'lodash/chunk'
import groupBy from 'lodash/groupBy'

import { launchOptions } from './chromium'
import { SCREENSHOT_DIRECTORY } from './paths'

const SHEET_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, 'sheets')
const COLUMN_COUNT = 6
const PICTURES_PER_SHEET = Number(process.env.SCREENSHOTS_PER_SHEET ?? 2 * COLUMN_COUNT)
const SCALE = Number(process.env.SCREENSHOT_SCALE ?? 1)

function listPictures(startTimeMs) {
  return fs
    .readdirSync(SCREENSHOT_DIRECTORY, { recursive: true })
    .map((name) => path.join(SCREENSHOT_DIRECTORY, name))
    .filter((file) => file.endsWith('.png') && fs.statSync(file).mtimeMs >= startTimeMs)
    .sort()
}

function buildSheetHtml(files) {
  const figures = files.map(
    (file) => `<figure style="margin: 0">
      <figcaption>${path.basename(file, '.png')}</figcaption>
      <img style="zoom: ${1 / SCALE}" src="data:image/png;base64,${fs.readFileSync(file, 'base64')}">
    </figure>`,
  )
  const columnCount = Math.min(COLUMN_COUNT, files.length)
  return `<main style="display: inline-grid; grid-template-columns: repeat(${columnCount}, max-content);
    gap: 10px; padding: 10px; background: #8a9492; font: bold 18px sans-serif">${figures.join('')}</main>`
}

async function writeContactSheets(files) {
  const browser = await chromium.launch(launchOptions)
  const page = await browser.newPage()
  const filesByArea = groupBy(files, (file) => path.basename(path.dirname(file)))
  for (const [area, areaFiles] of Object.entries(filesByArea)) {
    for (const [index, sheetFiles] of chunk(areaFiles, PICTURES_PER_SHEET).entries()) {
      const sheetPath = path.join(SHEET_DIRECTORY, `${area}-${index + 1}.png`)
      await page.setContent(buildSheetHtml(sheetFiles))
      await page.locator('main').screenshot({ path: sheetPath })
      console.log(`Contact sheet: ${sheetPath}`)
    }
  }
  await browser.close()
}

/** After the run, lays out the pictures that it took on contact sheets. */
export default function setUpScreenshots() {
  const startTimeMs = Date.now()
  fs.rmSync(SHEET_DIRECTORY, { recursive: true, force: true })
  fs.mkdirSync(SHEET_DIRECTORY, { recursive: true })
  return () => writeContactSheets(listPictures(startTimeMs))
}
