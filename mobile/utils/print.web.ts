const FRAME_ID = 'print-frame'

/** Prints an HTML page from a hidden frame, in which no script runs. */
export const printHtml = (html: string): Promise<void> =>
  new Promise((resolve) => {
    document.getElementById(FRAME_ID)?.remove()
    const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html, ariaHidden: 'true' })
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals')
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0'
    frame.onload = () => {
      frame.contentWindow?.print()
      resolve()
    }
    document.body.append(frame)
  })

/** A browser makes its PDFs in the print dialog. */
export const sharePdf = (html: string, _name: string): Promise<void> => printHtml(html)
