import {
  clampOffset,
  getFittedSize,
  getFrameAspectRatio,
  getZoomedOffset,
} from '../../../src/lib/media/geometry'

const VIEWPORT = { width: 400, height: 800 }

test.each([
  [{ width: 1200, height: 1000 }, 1.2],
  [{ width: 100, height: 4000 }, 4 / 5],
  [{ width: 4000, height: 100 }, 16 / 9],
  [{ width: 0, height: 0 }, 1],
])('the frame for %j has the aspect ratio %d', (media, expectedRatio) => {
  expect(getFrameAspectRatio(media)).toBe(expectedRatio)
})

test('a tall photo is fitted to the height of the viewport', () => {
  expect(getFittedSize({ width: 100, height: 400 }, VIEWPORT)).toEqual({ width: 200, height: 800 })
})

test('a zoomed photo moves only along the axes on which it overflows', () => {
  const offset = clampOffset({ x: 999, y: 999 }, 2, { width: 400, height: 300 }, VIEWPORT)

  expect(offset).toEqual({ x: 200, y: 0 })
})

test('zooming at a corner keeps that corner in position', () => {
  expect(getZoomedOffset({ x: 0, y: 0 }, 2, { x: 0, y: 0 }, VIEWPORT)).toEqual({ x: 200, y: 400 })
})
