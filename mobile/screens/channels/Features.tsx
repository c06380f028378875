import { type Channel, chatbotApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Card, Icon, ListRow, Section } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import { useBusiness } from '@/stores/session'
import { FAMILIES } from './channelDisplay'

interface Feature {
  title: string
  available: boolean
  /** Which channels provide it, or why it is not available. */
  why: string
}

/** A feature that works as long as one of some channels is connected. */
const through = (title: string, channels: Channel[], whenNone: string): Feature => {
  const connected = channels.filter(({ state }) => state === 'connected')
  if (connected.length > 0) {
    return {
      title,
      available: true,
      why: connected
        .map(({ label, mode }) => `${label} (${t(`channels.${mode ?? 'connector'}`).toLowerCase()})`)
        .join(', '),
    }
  }
  const broken = channels.find(({ state }) => state === 'error')
  if (broken) {
    return { title, available: false, why: t('channels.errorTitle', { channel: broken.label }) }
  }
  return {
    title,
    available: false,
    why: channels.every(({ state }) => state === 'unavailable') ? t('channels.lockedAbout') : whenNone,
  }
}

/** What the business can do now, and for the rest, why not. */
const Features = ({ channels }: { channels: Channel[] }): ReactElement => {
  const { links_are_public, mail_is_sent } = useBusiness()
  const chatbotOff = useRead(chatbotApi.read).data?.enabled !== true
  const of = (family: string): Channel[] => channels.filter(({ kind }) => FAMILIES[kind] === family)
  const chatbot = through(t('chatbot.title'), of('messaging'), t('channels.needsMessaging'))
  const features: Feature[] = [
    through(t('channels.socialFeature'), of('social'), t('channels.needsSocial')),
    through(t('channels.classifiedFeature'), of('classified'), t('channels.needsClassified')),
    chatbot.available && chatbotOff ? { ...chatbot, available: false, why: t('channels.chatbotOff') } : chatbot,
    {
      title: t('channels.linksFeature'),
      available: links_are_public,
      why: t(links_are_public ? 'channels.linksPublic' : 'channels.linksPrivate'),
    },
    {
      title: t('channels.mailFeature'),
      available: mail_is_sent,
      why: t(mail_is_sent ? 'channels.mailSent' : 'channels.mailKept'),
    },
  ]

  return (
    <Section title={t('channels.features')} testID="features">
      <Card flush>
        {features.map(({ title, available, why }) => (
          <ListRow
            key={title}
            testID="feature"
            title={title}
            subtitle={t(available ? 'channels.available' : 'channels.notAvailable', { why })}
            left={
              <Icon
                name={available ? 'check-circle' : 'minus-circle-outline'}
                color={available ? 'success' : 'muted'}
              />
            }
          />
        ))}
      </Card>
    </Section>
  )
}

export default Features
