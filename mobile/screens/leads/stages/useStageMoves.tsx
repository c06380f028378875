import { type Lead, leadApi } from '@forecourt/contract'
import { isOpenStage, type Stage, STAGE_NAMES, STAGES } from '@forecourt/rules'
import { type ReactElement, useCallback, useEffect, useState } from 'react'
import { OptionSheet } from '@/components/kit'
import SaleSheet from '@/components/SaleSheet'
import { useLiveEvent } from '@/hooks/useLiveEvent'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { ApiError } from '@/services/ApiError'
import { refresh } from '@/services/cache'
import * as LeadService from '@/services/LeadService'
import { endMove, type Move, showMove } from '@/stores/board'
import { currentLanguage, useLanguage } from '@/stores/session'
import { confirm } from '@/utils/confirm'
import { toast, type ToastAction, toastError } from '@/utils/toast'
import LostSheet from './LostSheet'

export interface StageMoves {
  /** Won and Lost ask first. `quiet` is for a move whose result is in plain view. */
  move: (lead: Lead, to: Stage, options?: { quiet?: boolean }) => void
  /** Opens "Move to…". */
  choose: (lead: Lead) => void
  /** To be drawn once by the screen. */
  sheets: ReactElement
}

const sayMoved = ({ name }: Lead, to: Stage, action?: ToastAction): void =>
  toast(t('leads.moved', { name, stage: STAGE_NAMES[to][currentLanguage()] }), action)

/** Puts a lost lead back as it was, with the follow-up that losing it cleared. */
const undoLoss = async (before: Lead): Promise<void> => {
  const { id, stage, next_action_at: at, next_action_note: note } = before
  await LeadService.move({ ...before, stage: 'lost' }, stage)
  if (at) {
    LeadService.remember(await call(leadApi.setFollowUp, { params: { id }, body: { at, note: note ?? undefined } }))
    await refresh(leadApi, ...LeadService.LEAD_AREAS)
  }
}

const confirmLeavingSale = ({ name }: Lead): Promise<boolean> =>
  confirm({
    title: t('leads.staysSoldTitle'),
    message: t('leads.staysSold', { name }),
    action: t('common.continueAnyway'),
  })

/** A lead's value is its latest proposal's price, but only with a single car is it certain which car that was for. */
const agreedPrice = ({ vehicles, value_cents }: Lead): number | undefined =>
  vehicles.length === 1 ? value_cents : undefined

/** Every way of changing a lead's stage, with the questions that Won and Lost ask. */
export const useStageMoves = (): StageMoves => {
  const language = useLanguage()
  const [choosing, choose] = useState<Lead>()
  const [asking, setAsking] = useState<Move>()
  const close = (): void => setAsking(undefined)

  // The card waits in Won or Lost while the question is open, and goes back if it is left unanswered.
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

  const move = useCallback<StageMoves['move']>(async (lead, to, { quiet } = {}) => {
    if (to === lead.stage || (lead.sold_vehicle_id && !(await confirmLeavingSale(lead)))) {
      return
    }
    if (!isOpenStage(to)) {
      setAsking({ lead, to })
      return
    }
    LeadService.move(lead, to).then(
      () => quiet || sayMoved(lead, to),
      (error) => toastError(t('leads.notMoved', { name: lead.name, reason: ApiError.from(error).message })),
    )
  }, [])

  const lose = async (lead: Lead, reason: string): Promise<void> => {
    await LeadService.move(lead, 'lost', reason)
    close()
    sayMoved(
      lead,
      'lost',
      isOpenStage(lead.stage)
        ? { label: t('common.undo'), onPress: () => undoLoss(lead).catch(toastError) }
        : undefined,
    )
  }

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
      {asking?.to === 'lost' && (
        <LostSheet name={asking.lead.name} onLose={(reason) => lose(asking.lead, reason)} onClose={close} />
      )}
      {asking?.to === 'won' && (
        <SaleSheet
          visible
          lead={asking.lead}
          priceCents={agreedPrice(asking.lead)}
          onSold={() => LeadService.showUntilRead(asking)}
          onClose={close}
        />
      )}
    </>
  )
  return { move, choose, sheets }
}
