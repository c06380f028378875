import { appointmentApi, channelApi, leadApi, storyApi, teamApi, vehicleApi } from '@forecourt/contract'
import { useRead } from '@/hooks/useApi'
import { useMembers } from '@/hooks/useMembers'
import { useBusiness } from '@/stores/session'

export interface SetUpStep {
  name: 'car' | 'storefront' | 'channel' | 'story' | 'customers' | 'hours' | 'team'
  screen: 'VehicleForm' | 'StorefrontSettings' | 'Integrations' | 'StoryForm' | 'LeadForm' | 'Availability' | 'Team'
  done: boolean
}

const JUST_ONE = { query: { limit: 1 } }

/** What a new business has yet to do, read from what it really has; undefined until all of that is known. */
export const useSetUpSteps = (): SetUpStep[] | undefined => {
  const { logo_key, about } = useBusiness()
  const members = useMembers()
  const cars = useRead(vehicleApi.list, JUST_ONE).data?.items
  const channels = useRead(channelApi.list).data?.items
  const stories = useRead(storyApi.list, JUST_ONE).data?.items
  const leads = useRead(leadApi.list, JUST_ONE).data?.items
  const customers = useRead(leadApi.list, { query: { limit: 1, in_funnel: 'false' } }).data?.items
  const hours = useRead(appointmentApi.availability).data?.items
  const invites = useRead(teamApi.invites, JUST_ONE).data?.items

  return (
    cars &&
    channels &&
    stories &&
    leads &&
    customers &&
    hours &&
    invites && [
      { name: 'car', screen: 'VehicleForm', done: cars.length > 0 },
      { name: 'storefront', screen: 'StorefrontSettings', done: Boolean(logo_key || about) },
      { name: 'channel', screen: 'Integrations', done: channels.some(({ mode }) => mode !== null) },
      { name: 'story', screen: 'StoryForm', done: stories.length > 0 },
      { name: 'customers', screen: 'LeadForm', done: leads.length + customers.length > 0 },
      { name: 'hours', screen: 'Availability', done: hours.length > 0 },
      { name: 'team', screen: 'Team', done: members.length > 1 || invites.length > 0 },
    ]
  )
}
