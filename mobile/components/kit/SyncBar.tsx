import { MINUTE } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'
import { sizes, space, tones } from '@/config/theme'
import { useOnline } from '@/hooks/useOnline'
import { useOutbox } from '@/hooks/useOutbox'
import { useServerNow } from '@/hooks/useServerNow'
import { t } from '@/lang/i18n'
import * as OutboxService from '@/services/OutboxService'
import type { OutboxEntry } from '@/stores/outbox'
import Card from './Card'
import Icon from './Icon'
import Pill from './Pill'
import Row from './Row'
import Sheet from './Sheet'
import Text from './Text'
import Touchable from './Touchable'
import UnsentActions from './UnsentActions'

const Unsent = ({ entry }: { entry: OutboxEntry }): ReactElement => (
  <Card>
    <Text variant="strong" selectable>
      {OutboxService.describe(entry)}
    </Text>
    {entry.refusal ? <Text color="error">{entry.refusal.message}</Text> : <Pill label={t('common.pending')} />}
    <UnsentActions entry={entry} />
  </Card>
)

/**
 * Under the header: says when the app is offline, or queued work is slow to go or was refused, and
 * opens the list of what is unsent.
 */
const SyncBar = (): ReactElement | null => {
  const online = useOnline()
  const entries = useOutbox()
  const [open, setOpen] = useState(false)
  const refused = entries.filter(({ refusal }) => refusal).length
  const now = useServerNow().getTime()
  const stuck = entries.some(({ createdAt }) => now - Date.parse(createdAt) > MINUTE)
  if (open && entries.length === 0) {
    setOpen(false)
  }

  const tone = refused > 0 ? 'danger' : 'neutral'
  const ink = { color: tones[tone].text }
  const waiting = [!online && t('common.offlineTitle'), t('common.waiting', { count: entries.length })]
    .filter(Boolean)
    .join(' · ')
  const state = entries.length > 0 ? waiting : t('common.offline')
  return (
    <>
      {(!online || stuck || refused > 0) && (
        <Row role="status" style={[styles.bar, { backgroundColor: tones[tone].ground }]}>
          <Icon name={refused > 0 ? 'alert-circle-outline' : 'cloud-off-outline'} size={18} tone={tone} />
          <Text variant="label" flex style={[styles.text, ink]}>
            {refused > 0 ? t('common.refused', { count: refused }) : state}
          </Text>
          {entries.length > 0 && (
            <Touchable onPress={() => setOpen(true)} style={styles.review}>
              <Text variant="strong" style={ink}>
                {t('common.review')}
              </Text>
            </Touchable>
          )}
        </Row>
      )}
      <Sheet visible={open} onClose={() => setOpen(false)} title={t('common.unsent')}>
        {entries.map((entry) => (
          <Unsent key={entry.id} entry={entry} />
        ))}
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg },
  text: { paddingVertical: space.sm },
  review: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center', alignItems: 'flex-end' },
})

export default SyncBar
