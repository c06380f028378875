import type { PublicProposal } from '@forecourt/contract'
import { FINANCING_DISCLAIMER, formatLocalDate, type Offer, optionLines, sharedLines } from '@forecourt/rules'
import Box from '@mui/material/Box'
import Container from '@mui/material/Container'
import Typography from '@mui/material/Typography'
import { type ReactElement, useCallback, useEffect, useState } from 'react'
import { useParams } from 'react-router'
import Announcement from '@/components/Announcement'
import Layout from '@/components/Layout'
import OfferLines from '@/components/OfferLines'
import Picture from '@/components/Picture'
import Problem from '@/components/Problem'
import ProposalOptions from '@/components/ProposalOptions'
import ProposalQuestion from '@/components/ProposalQuestion'
import Spinner from '@/components/Spinner'
import { card } from '@/config/theme'
import { useSite } from '@/context/site'
import pages from '@/lang/pages'
import words from '@/lang/proposal'
import type { ApiError } from '@/services/api'
import * as ProposalService from '@/services/ProposalService'

const offerOf = (proposal: PublicProposal): Offer => ({ ...proposal, trade_in_title: '' })

const Details = ({ opened, token }: { opened: PublicProposal; token: string }): ReactElement => {
  const site = useSite()
  const { t, store, locale } = site
  const [proposal, setProposal] = useState(opened)
  const reader = { language: store.language, currency: store.currency, locale }
  const validUntil = formatLocalDate(proposal.valid_until, 'date', locale)
  return (
    <>
      <div>
        <Typography variant="h1">{t(words.title)}</Typography>
        <Typography color="textSecondary" sx={{ mt: 0.5 }}>
          {t(words.byline, { name: proposal.author_name, date: validUntil })}
        </Typography>
      </div>
      <Box
        sx={{
          ...card,
          display: 'grid',
          gridTemplateColumns: { sm: '1fr 1fr' },
          alignItems: 'center',
          overflow: 'hidden',
        }}
      >
        <Picture photo={proposal.photo ?? undefined} alt={proposal.vehicle_title} size="card" eager />
        <Box sx={{ p: 2 }}>
          <Typography variant="h2">{proposal.vehicle_title}</Typography>
          <Typography color="textSecondary" sx={{ mb: 1 }}>
            {[proposal.vehicle_version, site.distance(proposal.vehicle_mileage)].filter(Boolean).join(' · ')}
          </Typography>
          <OfferLines lines={sharedLines(offerOf(proposal), reader)} />
        </Box>
      </Box>
      <ProposalOptions
        proposal={proposal}
        linesOf={(option) => optionLines(offerOf(option), reader)}
        onChoose={(term) => ProposalService.choose(site, token, term).then(setProposal)}
      />
      <Typography variant="body2" color="textSecondary">
        {t(words.noContract)} {t(FINANCING_DISCLAIMER)}
      </Typography>
      <ProposalQuestion token={token} />
    </>
  )
}

/** A proposal as its customer sees it. */
const Proposal = (): ReactElement => {
  const site = useSite()
  const { t } = site
  const { token = '' } = useParams()
  const [{ opened, failure }, setAnswer] = useState<{ opened?: PublicProposal; failure?: ApiError }>({})
  const load = useCallback((): void => {
    ProposalService.open(site, token).then(
      (proposal) => setAnswer({ opened: proposal }),
      (error) => setAnswer({ failure: error }),
    )
  }, [site, token])
  useEffect(load, [load])

  if (failure && !failure.isPassing) {
    const isClosed = failure.status === 410
    const title = t(isClosed ? words.closed : pages.noPage)
    const action = { to: '/contact', label: t(pages.contact) }
    return (
      <Layout title={title} kind="form">
        <Announcement
          icon="car"
          level={1}
          title={title}
          note={t(isClosed ? words.closedNote : pages.checkLink)}
          action={action}
        />
      </Layout>
    )
  }
  return (
    <Layout title={t(words.title)} kind="form">
      <Container maxWidth="md" sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', gap: 2.5, pt: 3 }}>
        {failure && <Problem onRetry={load}>{failure.message}</Problem>}
        {opened ? <Details opened={opened} token={token} /> : !failure && <Spinner />}
      </Container>
    </Layout>
  )
}

export default Proposal
