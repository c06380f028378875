import { businessChangeSchema, type Media } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Banner, Button, Card, Grid, Row, Screen, Section, Stack, Text, TextField } from '@/components/kit'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useBusinessChange } from '@/hooks/useSettings'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { useBusiness, useIsOwner } from '@/stores/session'
import { shareLink } from '@/utils/links'
import BrandEditor from './BrandEditor'

const schema = businessChangeSchema
  .pick({ name: true, city: true, slug: true, phone: true, address: true, about: true, color: true, logo_key: true })
  .required()

/** The storefront's link, for anyone to share, and its branding, for an owner to change. */
const StorefrontSettings = ({ navigation }: ScreenProps<'StorefrontSettings'>): ReactElement => {
  const business = useBusiness()
  const isOwner = useIsOwner()
  const { name, city, slug, phone, address, about, color, logo_key } = business
  const { control, submit, watch, setValue, reset, formState } = useZodForm(schema, {
    values: { name, city, slug, phone, address, about, color, logo_key },
  })
  useLeaveGuard(formState.isDirty)
  const [newLogo, setNewLogo] = useState<Media | null>()
  const change = useBusinessChange()

  const save = submit(async (_all, edited) => {
    const saved = await change.mutateAsync({ body: edited })
    reset(schema.parse(saved))
    setNewLogo(undefined)
  })
  const setLogo = (logo: Media | null): void => {
    setNewLogo(logo)
    setValue('logo_key', logo?.storage_key ?? null, { shouldDirty: true })
  }

  return (
    <Screen
      title={t('common.storefront')}
      width={isOwner ? 'page' : 'form'}
      footer={formState.isDirty && <Button label={t('common.save')} onPress={save} />}
    >
      <Card gap="md">
        <Stack gap="none">
          <Text variant="caption">{t('settings.yourLink')}</Text>
          <Text variant="heading" selectable>
            {business.storefront_url}
          </Text>
        </Stack>
        <Row>
          <Button
            small
            flex
            icon="share-variant"
            label={t('common.share')}
            onPress={() => shareLink(business.storefront_url, name)}
          />
          <Button
            small
            flex
            variant="secondary"
            icon="eye-outline"
            label={t('settings.preview')}
            onPress={() => navigation.navigate('StorefrontPreview')}
          />
        </Row>
      </Card>
      {isOwner ? (
        <Grid minWidth={400} gap="lg">
          <Section title={t('settings.brand')}>
            <Stack style={formState.isSubmitting && { pointerEvents: 'none' }}>
              <BrandEditor
                name={watch('name')}
                color={schema.shape.color.safeParse(watch('color')).data ?? color}
                logoUrl={newLogo === undefined ? business.logo_url : (newLogo?.medium_url ?? null)}
                onColor={(chosen) => setValue('color', chosen, { shouldDirty: true, shouldValidate: true })}
                onLogo={setLogo}
              />
              <TextField control={control} name="color" kind="code" maxLength={7} label={t('settings.colorCode')} />
            </Stack>
          </Section>
          <Section title={t('settings.details')}>
            <Stack>
              <TextField control={control} name="name" kind="name" label={t('auth.businessName')} />
              <TextField
                control={control}
                name="about"
                multiline
                optional
                label={t('settings.about')}
                hint={t('settings.aboutHint')}
              />
              <TextField control={control} name="phone" kind="phone" optional label={t('settings.phone')} />
              <TextField control={control} name="address" kind="name" optional label={t('settings.address')} />
              <TextField control={control} name="city" kind="name" label={t('auth.city')} />
              <TextField
                control={control}
                name="slug"
                kind="url"
                label={t('auth.slug')}
                hint={t('settings.slugHint')}
              />
            </Stack>
          </Section>
        </Grid>
      ) : (
        <Banner tone="neutral" icon="lock-outline" message={t('settings.brandOwnerOnly')} />
      )}
    </Screen>
  )
}

export default StorefrontSettings
