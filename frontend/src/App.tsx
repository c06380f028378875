import CssBaseline from '@mui/material/CssBaseline'
import { ThemeProvider } from '@mui/material/styles'
import { lazy, type ReactElement, useEffect, useEffectEvent, useMemo } from 'react'
import { NavigationType, Route, Routes, useLocation, useNavigationType } from 'react-router'
import OnDemand from '@/components/OnDemand'
import { themeOf } from '@/config/theme'
import { type Site, SiteContext } from '@/context/site'
import Missing from '@/pages/Missing'
import Stock from '@/pages/Stock'
import Vehicle from '@/pages/Vehicle'

const Book = lazy(() => import('@/pages/Book'))
const Contact = lazy(() => import('@/pages/Contact'))
const Conversation = lazy(() => import('@/pages/Conversation'))
const Proposal = lazy(() => import('@/pages/Proposal'))
const Sell = lazy(() => import('@/pages/Sell'))

/** A dealer's storefront, inside a router whose base is its address. */
const App = ({ site }: { site: Site }): ReactElement => {
  const theme = useMemo(() => themeOf(site.store.color), [site])
  const { pathname } = useLocation()
  const navigation = useNavigationType()

  // Going back keeps the scroll that the browser restores.
  const onArrival = useEffectEvent(() => navigation === NavigationType.Pop || window.scrollTo(0, 0))
  useEffect(() => {
    onArrival()
  }, [pathname])

  const onDemand = (page: ReactElement): ReactElement => <OnDemand key={pathname}>{page}</OnDemand>
  return (
    <SiteContext value={site}>
      <ThemeProvider theme={theme}>
        <CssBaseline />
        <Routes>
          <Route index element={<Stock />} />
          <Route path="vehicles/:id" element={<Vehicle />} />
          {['', 'vehicles/:id/'].map((about) => [
            <Route key="contact" path={`${about}contact`} element={onDemand(<Contact />)} />,
            <Route key="book" path={`${about}book`} element={onDemand(<Book />)} />,
          ])}
          <Route path="sell" element={onDemand(<Sell />)} />
          <Route path="conversation" element={onDemand(<Conversation />)} />
          <Route path="proposal/:token?" element={onDemand(<Proposal />)} />
          <Route path="*" element={<Missing />} />
        </Routes>
      </ThemeProvider>
    </SiteContext>
  )
}

export default App
