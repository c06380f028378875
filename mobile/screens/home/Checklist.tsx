import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useEffect } from 'react'
import { Button, Card, Icon, IconButton, ListRow, Row, Stack, Text } from '@/components/kit'
import Meter from '@/components/Meter'
import { t } from '@/lang/i18n'
import { closeChecklist, reopenChecklist } from '@/stores/checklist'
import { useBusiness } from '@/stores/session'
import { shareLink } from '@/utils/links'
import { toast } from '@/utils/toast'
import { type SetUpStep, useSetUpSteps } from './useSetUpSteps'

/** Leads a new owner through setting up. It goes for good once finished or hidden. */
const Checklist = (): ReactElement | null => {
  const navigation = useNavigation()
  const business = useBusiness()
  const steps = useSetUpSteps()
  const left = steps?.filter(({ done }) => !done)
  const finished = left?.length === 0
  useEffect(() => {
    if (finished) {
      closeChecklist(business.id)
    }
  }, [finished, business.id])

  if (!steps || !left || finished) {
    return null
  }
  const done = steps.length - left.length
  const hide = (): void => {
    closeChecklist(business.id)
    toast(t('home.hidden'), { label: t('common.undo'), onPress: () => reopenChecklist(business.id) })
  }
  const shortcuts: Partial<Record<SetUpStep['name'], ReactElement>> = {
    storefront: (
      <IconButton icon="share-variant" label={t('common.share')} onPress={() => shareLink(business.storefront_url)} />
    ),
    customers: (
      <Button small variant="tonal" label={t('home.import')} onPress={() => navigation.navigate('LeadImport')} />
    ),
  }

  return (
    <Card flush testID="checklist">
      <Stack gap="sm" padding="md">
        <Row>
          <Stack flex gap="none">
            <Text variant="heading" role="heading" aria-level={2}>
              {t('home.setUp')}
            </Text>
            <Text variant="caption">{t('home.progress', { done, all: steps.length })}</Text>
          </Stack>
          <Button small variant="text" label={t('home.dismiss')} onPress={hide} />
        </Row>
        <Meter share={done / steps.length} />
      </Stack>
      {left.map(({ name, screen }, place) => (
        <ListRow
          key={name}
          title={t(`home.${name}`)}
          subtitle={place === 0 ? t(`home.${name}Hint`) : undefined}
          left={
            <Icon
              name={place === 0 ? 'arrow-right-circle' : 'circle-outline'}
              color={place === 0 ? 'accent' : 'inputBorder'}
            />
          }
          right={shortcuts[name]}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Card>
  )
}

export default Checklist
