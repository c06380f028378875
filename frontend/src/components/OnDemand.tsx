import Container from '@mui/material/Container'
import { Component, type ReactElement, type ReactNode, Suspense } from 'react'
import { useSite } from '@/context/site'
import { useInBrowser } from '@/hooks/useInBrowser'
import pages from '@/lang/pages'
import Layout from './Layout'
import Problem from './Problem'
import Spinner from './Spinner'

class Fallback extends Component<{ instead: ReactNode; children: ReactNode }> {
  override state = { failed: false }

  static getDerivedStateFromError = (): { failed: boolean } => ({ failed: true })

  override render(): ReactNode {
    return this.state.failed ? this.props.instead : this.props.children
  }
}

/** Holds a page whose script is fetched when it opens, and which the server leaves to the browser. */
const OnDemand = ({ children }: { children: ReactNode }): ReactElement => {
  const { t } = useSite()
  const framed = (content: ReactNode): ReactElement => (
    <Layout title={t(pages.actions)} kind="chat">
      <Container maxWidth="sm" sx={{ py: 4 }}>
        {content}
      </Container>
    </Layout>
  )
  if (!useInBrowser()) {
    return framed(<Spinner />)
  }
  return (
    // Only a reload fetches a script again once it has failed.
    <Fallback instead={framed(<Problem onRetry={() => location.reload()}>{t(pages.unreachable)}</Problem>)}>
      <Suspense fallback={framed(<Spinner />)}>{children}</Suspense>
    </Fallback>
  )
}

export default OnDemand
