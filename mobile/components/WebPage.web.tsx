import type { ReactElement } from 'react'
import type { WebPageProps } from './WebPage'

/** A web page that fills its parent. */
const WebPage = ({ source, title }: WebPageProps): ReactElement => (
  <iframe
    {...('html' in source ? { srcDoc: source.html, sandbox: 'allow-same-origin' } : { src: source.uri })}
    title={title}
    style={{ flex: 1, border: 0 }}
  />
)

export default WebPage
