import {
  type Appraisal,
  appraisalApi,
  type Lead,
  leadApi,
  proposalApi,
  vehicleApi,
  type VehicleSummary,
} from '@forecourt/contract'
import { useEffect, useState } from 'react'
import { useRead } from '@/hooks/useApi'
import type { ScreenProps } from '@/navigation/types'
import type { ApiError } from '@/services/ApiError'
import * as LeadService from '@/services/LeadService'
import { useBusiness, useLanguage } from '@/stores/session'
import { useUsualTerms } from '@/stores/simulator'
import { summaryOf } from '@/utils/vehicleText'
import { simulate, type Simulation, type Typed, typedFrom } from './simulation'

export interface SimulatorState extends Simulation {
  typed: Typed
  change: (fields: Partial<Typed>) => void
  touched: boolean
  /** The terms that the proposal being revised offered. */
  offeredTerms: number[]
  car?: VehicleSummary
  pickCar: (car: VehicleSummary) => void
  lead?: Lead
  pickLead: (lead: Lead) => void
  /** The lead's appraisals that have an offered value. */
  tradeIns: Appraisal[]
  /** Why the lead or proposal that it was opened with cannot be shown. */
  refusal?: ApiError
}

/** The simulator's fields, which start from the car, lead or proposal that it was opened with as each arrives. */
export const useSimulator = ({
  vehicleId,
  leadId,
  proposalId,
}: NonNullable<ScreenProps<'Simulator'>['route']['params']>): SimulatorState => {
  const revised = useRead(proposalApi.read, { params: { id: proposalId ?? '' } }, { enabled: Boolean(proposalId) })
  const givenLeadId = revised.data?.lead_id ?? leadId
  const givenLead = useRead(leadApi.read, { params: { id: givenLeadId ?? '' } }, { enabled: Boolean(givenLeadId) })
  const givenCar = useRead(vehicleApi.read, { params: { id: vehicleId ?? '' } }, { enabled: Boolean(vehicleId) }).data
  const [pickedLead, pickLead] = useState<Lead>()
  const [pickedCar, setPickedCar] = useState<VehicleSummary>()
  const [own, setOwn] = useState<Partial<Typed>>({})

  // Offline, the lead may be on the device only as a row of some list.
  const given = givenLead.data ?? (givenLeadId ? LeadService.listed().find(({ id }) => id === givenLeadId) : undefined)
  const lead = pickedLead ?? given
  const wanted = vehicleId || proposalId ? undefined : given?.vehicles.find(({ status }) => status !== 'sold')
  const revisedCar = revised.data?.vehicle.deleted ? undefined : revised.data?.vehicle
  const car = pickedCar ?? revisedCar ?? (givenCar && summaryOf(givenCar)) ?? wanted
  const appraisals =
    useRead(appraisalApi.list, { query: { lead_id: lead?.id } }, { enabled: Boolean(lead) }).data?.items ?? []

  const { rate, terms } = useUsualTerms()
  const start: Typed = {
    kind: 'financed',
    price: car?.price_cents ?? null,
    down: null,
    tradeIn: null,
    tradeInTitle: '',
    fees: [],
    payoff: null,
    rate,
    terms,
  }
  const typed = { ...start, ...(revised.data && typedFrom(revised.data)), ...own }
  const simulation = simulate(typed, useLanguage(), useBusiness().currency)

  const isSound = simulation.chosen?.kind === 'financed'
  useEffect(() => {
    if (isSound) {
      useUsualTerms.setState((usual) => ({ rate: own.rate ?? usual.rate, terms: own.terms ?? usual.terms }))
    }
  }, [isSound, own.rate, own.terms])

  const change = (fields: Partial<Typed>): void => setOwn((before) => ({ ...before, ...fields }))
  return {
    ...simulation,
    typed,
    change,
    touched: Object.keys(own).length > 0,
    offeredTerms: revised.data?.options.map(({ term_months }) => term_months) ?? [],
    car,
    pickCar: (other) => {
      // A price typed before any car was named is meant for this one.
      if (car ? car.id !== other.id : typed.price === null) {
        change({ price: other.price_cents })
      }
      setPickedCar(other)
    },
    lead,
    pickLead,
    tradeIns: appraisals.filter(({ offered_cents, state }) => offered_cents && state !== 'closed'),
    refusal: [revised.error, givenLead.error].find((error) => error?.isGone) ?? undefined,
  }
}
