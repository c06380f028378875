import { formatNumber, parametersOf, type StockSearch, stockSearchOf } from '@forecourt/rules'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Container from '@mui/material/Container'
import Typography from '@mui/material/Typography'
import type { MouseEvent, ReactElement } from 'react'
import { useSearchParams } from 'react-router'
import Announcement from '@/components/Announcement'
import Layout from '@/components/Layout'
import Problem from '@/components/Problem'
import SearchBox from '@/components/SearchBox'
import Spinner from '@/components/Spinner'
import StockControls from '@/components/StockControls'
import VehicleGrid from '@/components/VehicleGrid'
import { twoLines } from '@/config/theme'
import { useSite } from '@/context/site'
import { useStock } from '@/hooks/useStock'
import pages from '@/lang/pages'
import { taglineOf } from '@/utils/words'

const FIRST_ROW = 3

/** The dealer's front page: every car for sale. */
const Stock = (): ReactElement => {
  const site = useSite()
  const { store, t } = site
  const [parameters, setParameters] = useSearchParams()
  const search = stockSearchOf(parameters)
  const { q } = search
  const { list, busy, error, load } = useStock(search)
  const cars = list?.items
  const next = list?.next_cursor
  const isNarrowed = Boolean(q || search.max_price_cents)

  const change = (chosen: Partial<StockSearch>): void => {
    // The address is read afresh, since a search arrives after a pause in which the order may have been chosen.
    const current = stockSearchOf(new URLSearchParams(window.location.search))
    setParameters(parametersOf({ ...current, ...chosen, cursor: '' }), { replace: true, preventScrollReset: true })
  }

  // The button is a link, for search engines and for a browser that has no script yet.
  const showMore = (event: MouseEvent): void => {
    event.preventDefault()
    load()
  }

  return (
    <Layout title={taglineOf(site)}>
      <Box sx={{ bgcolor: 'primary.main', color: 'primary.contrastText', py: { xs: 3, md: 6 } }}>
        <Container
          sx={{
            display: 'grid',
            gridTemplateColumns: { xs: 'minmax(0, 1fr)', md: 'minmax(0, 1fr) 368px' },
            alignItems: 'center',
            gap: { xs: 2, md: 6 },
          }}
        >
          <div>
            <Typography variant="h1" sx={{ fontSize: { md: '2.75rem' } }}>
              {taglineOf(site)}
            </Typography>
            {store.about && (
              <Typography sx={{ ...twoLines, mt: 1.25, maxWidth: '62ch', fontSize: { md: '1.125rem' } }}>
                {store.about}
              </Typography>
            )}
          </div>
          <SearchBox q={q} onSearch={(typed) => change({ q: typed })} />
        </Container>
      </Box>
      <Container
        sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', gap: { xs: 2, md: 3 }, pt: { xs: 3, md: 5 } }}
      >
        <Box sx={{ display: 'flex', flexWrap: 'wrap', justifyContent: 'space-between', alignItems: 'end', gap: 1.5 }}>
          <Box aria-live="polite" sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 1.5 }}>
            <Typography variant="h2">{q ? t(pages.resultsFor, { q }) : t(pages.inStock)}</Typography>
            {list && list.total > 0 && (
              <Typography color="textSecondary" suppressHydrationWarning>
                {t(list.total === 1 ? pages.countOne : pages.count, { total: formatNumber(list.total, site.locale) })}
              </Typography>
            )}
          </Box>
          {(isNarrowed || list?.total !== 0) && <StockControls search={search} onChange={change} />}
        </Box>
        {cars && cars.length > 0 && <VehicleGrid cars={cars} eager={FIRST_ROW} />}
        {cars?.length === 0 && (
          <Announcement
            icon={isNarrowed ? 'search' : 'car'}
            level={3}
            title={t(isNarrowed ? pages.noMatch : pages.noStock)}
            note={t(pages.tellUs)}
            action={{ to: '/contact', label: t(pages.contact) }}
          />
        )}
        {!cars && !error && <Spinner />}
        {error && <Problem onRetry={load}>{error}</Problem>}
        {next && !error && (
          <Button
            href={`?${new URLSearchParams(parametersOf({ ...search, cursor: next }))}`}
            onClick={showMore}
            loading={busy}
            loadingPosition="start"
            variant="outlined"
            size="large"
            sx={{ justifySelf: { sm: 'center' }, px: 5 }}
          >
            {t(pages.more)}
          </Button>
        )}
      </Container>
    </Layout>
  )
}

export default Stock
