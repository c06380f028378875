import {
  DUE_FILTERS,
  type DueFilter,
  LEAD_SOURCE_NAMES,
  LEAD_SOURCES,
  type LeadSource,
  leadSourceApi,
} from '@forecourt/contract'
import { type Stage, STAGE_NAMES, STAGES } from '@forecourt/rules'
import { useState } from 'react'
import type { Option } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { useLanguage } from '@/stores/session'
import { useVisibleSellers } from './useVisibleSellers'

export type LeadView = 'board' | 'list' | 'customers' | 'report'

export interface Filters {
  stage?: Stage
  due?: DueFilter
  assigned_member_id?: string
  source?: LeadSource
  source_label?: string
}

/** One thing that the leads can be narrowed by. */
export interface Facet {
  name: keyof Filters
  label: string
  options: Option<string>[]
}

export interface LeadFilters {
  /** Only the filters that apply to the current view. */
  values: Filters
  facets: Facet[]
  set: (name: keyof Filters, value?: string) => void
  clear: () => void
}

const FILTERS_OF_VIEW: Record<LeadView, (keyof Filters)[]> = {
  board: ['due', 'assigned_member_id', 'source_label', 'source'],
  list: ['stage', 'due', 'assigned_member_id', 'source_label', 'source'],
  customers: ['assigned_member_id', 'source_label', 'source'],
  report: ['assigned_member_id', 'source_label', 'source'],
}

/**
 * The filters of the Leads screen.
 * Stage and due date are in its address, so that other screens can open a filtered list.
 */
export const useLeadFilters = ({ navigation, route }: ScreenProps<'Leads'>, view: LeadView): LeadFilters => {
  const language = useLanguage()
  const sellers = useVisibleSellers()
  const labels = useRead(leadSourceApi.list).data?.known ?? []
  const [own, setOwn] = useState<Filters>({})
  const held: Filters = { ...own, stage: route.params?.stage, due: route.params?.due }

  const all: Facet[] = [
    {
      name: 'stage',
      label: t('leads.stage'),
      options: STAGES.map((value) => ({ value, label: STAGE_NAMES[value][language] })),
    },
    {
      name: 'due',
      label: t('followUps.due'),
      options: DUE_FILTERS.map((value) => ({ value, label: t(`followUps.${value}`) })),
    },
    {
      name: 'assigned_member_id',
      label: t('leads.seller'),
      options: sellers.map(({ id, name }) => ({ value: id, label: name })),
    },
    {
      name: 'source_label',
      label: t('leads.source'),
      options: labels.map((label) => ({ value: label, label })),
    },
    {
      name: 'source',
      label: t('intake.cameInBy'),
      options: LEAD_SOURCES.map((value) => ({ value, label: LEAD_SOURCE_NAMES[value][language] })),
    },
  ]
  const facets = all.filter(({ name, options }) => FILTERS_OF_VIEW[view].includes(name) && options.length > 1)

  return {
    values: Object.fromEntries(
      facets
        .filter(({ name, options }) => options.some(({ value }) => value === held[name]))
        .map(({ name }) => [name, held[name]]),
    ),
    facets,
    set: (name, value) =>
      name === 'stage' || name === 'due' ? navigation.setParams({ [name]: value }) : setOwn({ ...own, [name]: value }),
    clear: () => {
      setOwn({})
      navigation.setParams({ stage: undefined, due: undefined })
    },
  }
}
