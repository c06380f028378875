import { isLiveProposal } from '@forecourt/rules'
import type { ReactElement } from 'react'
import TellSheet from '@/components/TellSheet'
import type { Addressee } from '@/hooks/useWaysByHand'
import { t } from '@/lang/i18n'
import { sharedProposalOutbox } from '@/services/proposalOutbox'
import { confirmLinkReach } from '@/utils/links'
import { sharePdf } from '@/utils/print'
import { shareText } from '@/utils/sharing'
import { proposalText, type Shared } from './offerText'
import { proposalHtml } from './proposalHtml'

interface Props {
  shared: Shared
  lead: Addressee
  photoUrl?: string | null
  onClose: () => void
}

/** The ways to hand a proposal over. */
const ShareSheet = ({ shared, lead, photoUrl, onClose }: Props): ReactElement => {
  const { proposal, business, customer, format } = shared
  const { vehicle, public_url } = proposal
  const carInStock = vehicle.status !== 'sold' && !vehicle.deleted
  const linkIsOpen = public_url !== '' && isLiveProposal(proposal) && carInStock && proposal.valid_until >= format.today

  const markShared = (): void => {
    sharedProposalOutbox.add({ leadId: lead.id, proposalId: proposal.id })
  }
  const shareLink = async (): Promise<void> => {
    if ((await confirmLinkReach()) && (await shareText(public_url))) {
      markShared()
    }
  }
  const sharePage = async (): Promise<void> => {
    await sharePdf(proposalHtml(shared, photoUrl), t('proposals.proposalFor', { name: customer }))
    markShared()
  }

  return (
    <TellSheet
      title={t('common.share')}
      lead={lead}
      text={proposalText(shared, linkIsOpen && business.links_are_public ? public_url : undefined)}
      // Anyone can type anyone's phone on the storefront, so the chat never gets the link unasked.
      inChat={{ text: proposalText(shared), proposalId: proposal.id }}
      extras={[
        linkIsOpen && { icon: 'link-variant', label: t('proposals.shareLink'), onPress: shareLink },
        { icon: 'file-pdf-box', label: t('proposals.sharePdf'), onPress: sharePage },
      ]}
      onSent={markShared}
      onClose={onClose}
    />
  )
}

export default ShareSheet
