import type { ReactElement } from 'react'
import Announcement from '@/components/Announcement'
import Layout from '@/components/Layout'
import OtherCars from '@/components/OtherCars'
import { useSite } from '@/context/site'
import pages from '@/lang/pages'

/** Where a sold car's QR code or a wrong link leads. */
const Missing = ({ vehicleId }: { vehicleId?: string }): ReactElement => {
  const { t } = useSite()
  const title = t(vehicleId ? pages.gone : pages.noPage)
  const action = vehicleId
    ? { to: `/vehicles/${vehicleId}/contact`, label: t(pages.contact) }
    : { to: '/', label: t(pages.allCars) }
  return (
    <Layout title={title}>
      <Announcement
        icon="car"
        level={1}
        title={title}
        note={t(vehicleId ? pages.goneNote : pages.checkLink)}
        action={action}
      />
      <OtherCars count={6} exceptId={vehicleId} />
    </Layout>
  )
}

export default Missing
