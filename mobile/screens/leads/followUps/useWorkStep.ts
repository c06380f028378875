import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { useWorkList } from '@/stores/workList'
import { toast } from '@/utils/toast'

export interface WorkStep {
  /** From 1. */
  place: number
  count: number
  goOn: () => void
}

/** Where a lead stands in the list that is being worked, if it was opened that way. */
export const useWorkStep = ({ navigation, route }: ScreenProps<'Lead'>): WorkStep | undefined => {
  const ids = useWorkList((list) => list.ids)
  const place = Number(route.params.place)
  if (!(place <= ids.length)) {
    return undefined
  }

  const goOn = (): void => {
    const id = ids[place]
    if (id) {
      navigation.replace('Lead', { id, place: String(place + 1) })
    } else {
      toast(t('teamwork.listDone'))
      navigation.goBack()
    }
  }
  return { place, count: ids.length, goOn }
}
