import type { ReactElement } from 'react'
import type { WebPageProps } from './WebPage'

/** A web page that fills its parent. */
const WebPage = ({ url, title }: WebPageProps): ReactElement => <iframe src={url} title={title} style={{ flex: 1, border: 0 }} />

export default WebPage
