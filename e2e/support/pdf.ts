import { execFileSync } from 'node:child_process'
import { expect, type Page } from '@playwright/test'

/** Makes the PDF of what the app has just sent to the print dialog, and reads it back. */
export const printedPdf = async (page: Page, format: 'A4' | 'Letter' = 'A4') => {
  const frame = page.locator('#print-frame')
  await expect(frame).toBeAttached()
  const paper = await page.context().newPage()
  await paper.setContent((await frame.getAttribute('srcdoc'))!)
  const input = await paper.pdf({ format })
  await paper.close()
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input }).toString()
  return {
    text,
    pages: text.split('\f').length - 1,
    picture: execFileSync('pdftoppm', ['-png', '-r', '120', '-singlefile', '-'], { input, maxBuffer: 1e8 }),
  }
}
