import { useEffect } from 'react'
import { useSite } from '@/context/site'
import { tabTitle } from '@/utils/words'

/** Names the browser's tab after the page that it shows. */
export const useTitle = (title: string): void => {
  const site = useSite()
  useEffect(() => {
    document.title = tabTitle(site, title)
  }, [site, title])
}
