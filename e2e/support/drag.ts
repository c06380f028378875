import type { Locator, Page } from '@playwright/test'

interface Point {
  x: number
  y: number
}

const HOLD_MS = 500
const STEPS = 12

/** The middle of an element. */
export const middleOf = async (target: Locator): Promise<Point> => {
  await target.scrollIntoViewIfNeeded()
  const { x, y, width, height } = (await target.boundingBox())!
  return { x: x + width / 2, y: y + height / 2 }
}

/** Holds an element with a real mouse or finger, and gives how to move it and let it go. */
export const hold = async (page: Page, pointer: 'mouse' | 'touch', target: Locator) => {
  const device = await page.context().newCDPSession(page)
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', point?: Point) =>
    device.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] })
  let at = await middleOf(target)
  if (pointer === 'touch') {
    await touch('touchStart', at)
  } else {
    await page.mouse.move(at.x, at.y)
    await page.mouse.down()
  }
  await page.waitForTimeout(HOLD_MS)

  return {
    moveTo: async (to: Point) => {
      for (let step = 1; step <= STEPS; step++) {
        const point = { x: at.x + ((to.x - at.x) * step) / STEPS, y: at.y + ((to.y - at.y) * step) / STEPS }
        await (pointer === 'touch' ? touch('touchMove', point) : page.mouse.move(point.x, point.y))
        await page.waitForTimeout(20)
      }
      at = to
    },
    letGo: () => (pointer === 'touch' ? touch('touchEnd') : page.mouse.up()),
  }
}
