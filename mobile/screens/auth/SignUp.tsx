import { authApi, signUpSchema } from '@forecourt/contract'
import { wordsOf } from '@forecourt/rules'
import { type ReactElement, useEffect, useRef, useState } from 'react'
import { Button, Card, FormError, Screen, Section, Stack, Text, TextField } from '@/components/kit'
import RegionRow from '@/components/RegionRow'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import * as EntryService from '@/services/EntryService'
import { currentLanguage, serverUrl } from '@/stores/session'
import { proposeRegion, type Region } from '@/utils/region'
import PrivacyLink from './PrivacyLink'

const slugOf = (name: string): string =>
  wordsOf(name.replace(/['’]/g, ''))
    .filter((word) => /^[a-z0-9]+$/.test(word))
    .join('-')
    .slice(0, 60)
    .replace(/-$/, '')

/** Creates a business and its owner. */
const SignUp = (): ReactElement => {
  const [region, setRegion] = useState(proposeRegion)
  const { control, submit, watch, getValues, setValue, clearErrors, formState } = useZodForm(signUpSchema, {
    defaultValues: { name: '', email: '', password: '', business: { name: '', city: '', slug: '' } },
  })
  useLeaveGuard(formState.isDirty)

  const [name, slug] = watch(['business.name', 'business.slug'])
  const proposed = useRef('')
  useEffect(() => {
    // The address follows the name until its owner types one of their own.
    if (getValues('business.slug') === proposed.current) {
      proposed.current = slugOf(name)
      setValue('business.slug', proposed.current)
      clearErrors('business.slug')
    }
  }, [name, getValues, setValue, clearErrors])

  const create = submit((body) =>
    EntryService.enter(authApi.signUp, {
      ...body,
      language: currentLanguage(),
      business: { ...body.business, ...region },
    }),
  )
  const takeRegion = async (chosen: Region): Promise<boolean> => {
    setRegion(chosen)
    return true
  }

  return (
    <Screen
      title={t('auth.createBusiness')}
      width="form"
      footer={
        <>
          <FormError control={control} />
          <Button label={t('auth.create')} onPress={create} />
        </>
      }
    >
      <Section title={t('auth.aboutYou')}>
        <Stack>
          <TextField control={control} name="name" kind="name" autoComplete="name" label={t('auth.yourName')} />
          <TextField control={control} name="email" kind="email" autoComplete="email" label={t('auth.email')} />
          <TextField
            control={control}
            name="password"
            kind="newPassword"
            label={t('auth.password')}
            hint={t('auth.passwordHint')}
          />
        </Stack>
      </Section>
      <Section title={t('auth.yourBusiness')}>
        <Stack>
          <TextField control={control} name="business.name" kind="name" label={t('auth.businessName')} />
          <TextField control={control} name="business.city" kind="name" label={t('auth.city')} />
          <TextField
            control={control}
            name="business.slug"
            kind="url"
            label={t('auth.slug')}
            hint={`${serverUrl()}/s/${slug || '…'}`}
          />
        </Stack>
      </Section>
      <Section title={t('auth.checkRegion')}>
        <Card flush>
          <RegionRow region={region} onSave={takeRegion} />
        </Card>
        <Text variant="caption">{t('auth.regionHint')}</Text>
      </Section>
      <PrivacyLink />
    </Screen>
  )
}

export default SignUp
