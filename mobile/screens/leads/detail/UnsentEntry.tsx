import type { ReactElement } from 'react'
import { Pill, Text, UnsentActions } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import Entry from './Entry'
import type { UnsentActivity } from './useUnsentEntries'

/** A note, call or outcome that the server does not have yet, or would not take. */
const UnsentEntry = ({ entry: { id, payload, refusal } }: { entry: UnsentActivity }): ReactElement => (
  <Entry
    kind={payload.kind}
    body={payload.body}
    byline={`${t('common.you')} · ${useFormat().ago(payload.written_at)}`}
    badge={
      refusal ? (
        <Pill tone="danger" label={t('leads.notAccepted')} />
      ) : (
        <Pill icon="clock-outline" label={t('common.pending')} />
      )
    }
  >
    {refusal && (
      <>
        <Text variant="caption" color="error">
          {refusal.message}
        </Text>
        <UnsentActions entry={{ id, refusal }} />
      </>
    )}
  </Entry>
)

export default UnsentEntry
