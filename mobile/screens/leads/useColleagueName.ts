import type { Lead } from '@forecourt/contract'
import { useMembers } from '@/hooks/useMembers'
import { useMember } from '@/stores/session'

/** The name of a lead's seller, unless that is the signed-in member. */
export const useColleagueName = ({
  assigned_member_id: sellerId,
}: Pick<Lead, 'assigned_member_id'>): string | undefined => {
  const members = useMembers()
  return useMember().id === sellerId ? undefined : members.find(({ id }) => id === sellerId)?.name
}
