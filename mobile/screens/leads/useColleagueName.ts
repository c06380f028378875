import type { Lead } from '@forecourt/contract'
import { useMembers } from '@/hooks/useMembers'
import { useMember } from '@/stores/session'

/** The name of a lead's seller when that is a colleague; one's own needs no saying. */
export const useColleagueName = ({ assigned_member_id: sellerId }: Lead): string | undefined => {
  const members = useMembers()
  return useMember().id === sellerId ? undefined : members.find(({ id }) => id === sellerId)?.name
}
