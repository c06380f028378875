import type { Lead } from '@forecourt/contract'
import { isOpenStage, lackedCar, type Stage, STAGE_NAMES, STAGES } from '@forecourt/rules'
import { type ReactElement, useCallback, useEffect, useState } from 'react'
import { OptionSheet } from '@/components/kit'
import SaleSheet from '@/components/SaleSheet'
import { useLiveEvent } from '@/hooks/useLiveEvent'
import { t } from '@/lang/i18n'
import { ApiError } from '@/services/ApiError'
import * as LeadService from '@/services/LeadService'
import { endMove, type Move, showMove } from '@/stores/board'
import { currentLanguage, useLanguage } from '@/stores/session'
import { toast, type ToastAction, toastError } from '@/utils/toast'
import WantedSheet from '../wanted/WantedSheet'
import LeaveClosedSheet from './LeaveClosedSheet'
import LostSheet from './LostSheet'
import { PartnerLoss, PartnerWin } from './PartnerDeal'

export interface StageMoves {
  /** Moves into and out of Won and Lost ask first. `quiet` is for a move whose result is in plain view. */
  move: (lead: Lead, to: Stage, options?: { quiet?: boolean }) => void
  /** Opens "Move to…". */
  choose: (lead: Lead) => void
  /** To be drawn once by the screen. */
  sheets: ReactElement
}

const sayMoved = ({ name }: Lead, to: Stage, ...offers: (ToastAction | undefined)[]): void =>
  toast(t('leads.moved', { name, stage: STAGE_NAMES[to][currentLanguage()] }), ...offers)

/** A move that waits for an answer. `reopen` is what was answered on leaving Lost. */
type Question = Move & { about: 'leaving' | 'loss' | 'sale'; reopen?: boolean; quiet?: boolean }

/** Every way of changing a lead's stage, with the questions that Won and Lost ask. */
export const useStageMoves = (): StageMoves => {
  const language = useLanguage()
  const [choosing, choose] = useState<Lead>()
  const [asking, setAsking] = useState<Question>()
  const [noting, setNoting] = useState<Lead>()
  const close = (): void => setAsking(undefined)

  // The card waits in its new column while a question is open, and goes back if it is left unanswered.
  useEffect(() => {
    if (asking) {
      showMove(asking)
      return () => endMove(asking)
    }
  }, [asking])

  useLiveEvent('lead.removed', ({ id }) => {
    choose((lead) => (lead?.id === id ? undefined : lead))
    setAsking((open) => (open?.lead.id === id ? undefined : open))
  })

  const enter = useCallback((lead: Lead, to: Stage, { quiet, reopen }: Pick<Question, 'quiet' | 'reopen'>): void => {
    if (!isOpenStage(to)) {
      setAsking({ lead, to, reopen, about: to === 'won' ? 'sale' : 'loss' })
      return
    }
    setAsking(undefined)
    LeadService.move(lead, to, { reopen }).then(
      () => quiet || sayMoved(lead, to),
      (error) => toastError(t('leads.notMoved', { name: lead.name, reason: ApiError.from(error).message })),
    )
  }, [])

  const move = useCallback<StageMoves['move']>(
    (lead, to, { quiet } = {}) => {
      if (to === lead.stage) {
        return
      }
      if (isOpenStage(lead.stage)) {
        enter(lead, to, { quiet })
      } else {
        setAsking({ lead, to, quiet, about: 'leaving' })
      }
    },
    [enter],
  )

  const lose = async (lead: Lead, reason: string): Promise<void> => {
    await LeadService.move(lead, 'lost', { reason })
    close()
    const undo = (): Promise<void> =>
      LeadService.move({ ...lead, stage: 'lost' }, lead.stage, { reopen: true }).catch(toastError)
    const noteWanted = lackedCar(reason) ? { label: t('wanted.title'), onPress: () => setNoting(lead) } : undefined
    sayMoved(lead, 'lost', { label: t('common.undo'), onPress: undo }, noteWanted)
  }

  const isPartners = asking?.lead.source === 'partner' && !asking.lead.phone
  const sheets = (
    <>
      {choosing && (
        <OptionSheet
          visible
          title={t('leads.moveName', { name: choosing.name })}
          options={STAGES.map((stage) => ({ value: stage, label: STAGE_NAMES[stage][language] }))}
          value={choosing.stage}
          onChange={(stage) => move(choosing, stage)}
          onClose={() => choose(undefined)}
        />
      )}
      {asking?.about === 'leaving' && (
        <LeaveClosedSheet
          lead={asking.lead}
          to={asking.to}
          onAnswer={(lead, reopen) => enter(lead, asking.to, { quiet: asking.quiet, reopen })}
          onClose={close}
        />
      )}
      {asking?.about === 'loss' && (
        <LostSheet
          title={t('leads.whyLost', { name: asking.lead.name })}
          onLose={(reason) => lose(asking.lead, reason)}
          onClose={close}
        >
          {isPartners && <PartnerLoss lead={asking.lead} onClose={close} />}
        </LostSheet>
      )}
      {noting && <WantedSheet lead={noting} onClose={() => setNoting(undefined)} />}
      {asking?.about === 'sale' && isPartners && <PartnerWin lead={asking.lead} onClose={close} />}
      {asking?.about === 'sale' && !isPartners && (
        <SaleSheet
          visible
          lead={asking.lead}
          reopen={asking.reopen}
          onSold={() => LeadService.showUntilRead(asking)}
          onClose={close}
        />
      )}
    </>
  )
  return { move, choose, sheets }
}
