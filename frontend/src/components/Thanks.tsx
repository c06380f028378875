import { type ReactElement, useEffect } from 'react'
import { useSite } from '@/context/site'
import forms from '@/lang/forms'
import Announcement from './Announcement'
import Layout from './Layout'

/** Takes a form's place once it is sent. */
const Thanks = ({ title, note }: { title: string; note: string }): ReactElement => {
  const { t } = useSite()
  useEffect(() => {
    window.scrollTo(0, 0)
  }, [])
  return (
    <Layout title={title} kind="form">
      <Announcement icon="check" level={1} title={title} note={note} action={{ to: '/', label: t(forms.browse) }} />
    </Layout>
  )
}

export default Thanks
