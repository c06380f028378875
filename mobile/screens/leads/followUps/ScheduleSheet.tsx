import { type Lead, leadApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { NeedsConnection, Sheet, TextField } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { useLeadWrite } from '@/hooks/useLead'
import { t } from '@/lang/i18n'
import { toast } from '@/utils/toast'
import WhenChoices from './WhenChoices'

/** Sets a lead's next step, or snoozes the one that it has. */
const ScheduleSheet = ({ lead, onClose }: { lead: Lead; onClose: () => void }): ReactElement => {
  const format = useFormat()
  const write = useLeadWrite(leadApi.setFollowUp)
  const [note, setNote] = useState(lead.next_action_note ?? '')
  const reworded = note !== (lead.next_action_note ?? '')

  // Sent back unchanged, Forecourt's own words would be fixed in this reader's language.
  const save = (at: string): void =>
    write.mutate(
      { params: { id: lead.id }, body: { at, note: reworded ? note : undefined } },
      {
        onSuccess: () => {
          onClose()
          toast(t('followUps.scheduled', { when: format.when(at) }))
        },
      },
    )

  return (
    <Sheet visible title={t('followUps.scheduleName', { name: lead.name })} unsaved={reworded} onClose={onClose}>
      <TextField
        optional
        label={t('followUps.what')}
        placeholder={t('followUps.whatExample')}
        maxLength={500}
        value={note}
        onChange={setNote}
      />
      <NeedsConnection message={t('followUps.scheduleOffline')} />
      <WhenChoices current={lead.next_action_at} busy={write.isPending} onChoose={save} />
    </Sheet>
  )
}

export default ScheduleSheet
