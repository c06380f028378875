import type { Member } from '@forecourt/contract'
import { useMembers } from '@/hooks/useMembers'
import { useMember } from '@/stores/session'

/** The members whose leads the signed-in one may see. */
export const useVisibleSellers = (): Member[] => {
  const me = useMember()
  const members = useMembers()
  return me.role === 'owner' || me.see_all ? members : [me, ...members.filter(({ id }) => me.covering_ids.includes(id))]
}
