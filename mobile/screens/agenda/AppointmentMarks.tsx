import type { Appointment } from '@forecourt/contract'
import { fold, HOLDING_STATES, VEHICLE_STATUS_NAMES } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Pill, Row, Text } from '@/components/kit'
import NoContactPill from '@/components/NoContactPill'
import { space } from '@/config/theme'
import { t } from '@/lang/i18n'
import { currentLanguage } from '@/stores/session'

/** What a seller should know before the customer comes: another name, a car that is gone, a lead that was lost. */
const AppointmentMarks = ({ appointment }: { appointment: Appointment }): ReactElement => {
  const { lead, given_name, vehicle, vehicle_deleted, lead_lost, state } = appointment
  const otherName = given_name && lead && fold(given_name) !== fold(lead.name)
  const warnings = [
    vehicle_deleted && t('agenda.carDeleted'),
    vehicle?.status === 'sold' && VEHICLE_STATUS_NAMES.sold[currentLanguage()],
    lead_lost && t('agenda.leadLost'),
  ].filter((warning) => warning !== false)

  return (
    <>
      {otherName ? <Text variant="caption">{t('agenda.bookedAs', { name: given_name })}</Text> : null}
      {lead?.do_not_contact && (
        <Row style={{ marginTop: space.xs }}>
          <NoContactPill />
        </Row>
      )}
      {HOLDING_STATES.includes(state) && warnings.length > 0 && (
        <Row wrap gap="xs" style={{ marginTop: space.xs }}>
          {warnings.map((warning) => (
            <Pill key={warning} tone="danger" label={warning} />
          ))}
        </Row>
      )}
    </>
  )
}

export default AppointmentMarks
