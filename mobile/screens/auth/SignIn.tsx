import { sessionRoutes, signInSchema } from '@forecourt/contract'
import { type ReactElement, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import {
  Banner,
  Button,
  Card,
  FormError,
  KeyboardAwareScrollView,
  OptionSheet,
  Row,
  Stack,
  Text,
  TextField,
} from '@/components/kit'
import Mark from '@/components/Mark'
import { IS_WEB } from '@/config/env.config'
import { colors, sizes, space } from '@/config/theme'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import * as EntryService from '@/services/EntryService'
import { usePendingInvite } from '@/stores/pendingInvite'
import { serverUrl, useLanguage, useSession } from '@/stores/session'
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '@/utils/languages'
import ServerSheet from './ServerSheet'

const OVERLAP = 56

/** The front door. */
const SignIn = ({ navigation }: ScreenProps<'SignIn'>): ReactElement => {
  const { top, bottom } = useSafeAreaInsets()
  const expired = useSession((state) => state.expired)
  const server = useSession(serverUrl)
  const language = useLanguage()
  const [sheet, setSheet] = useState<'server' | 'language' | null>(server ? null : 'server')
  const { control, submit, setFocus, formState } = useZodForm(signInSchema, {
    defaultValues: { email: '', password: '' },
  })
  const signIn = submit((body) => EntryService.enter(sessionRoutes.signIn, body))
  const withServer = (go: () => unknown) => (): unknown => (server ? go() : setSheet('server'))

  const inviteCode = usePendingInvite((state) => state.code)
  useEffect(() => {
    if (inviteCode !== undefined) {
      usePendingInvite.setState({ code: undefined })
      navigation.navigate('JoinTeam', { code: inviteCode })
    }
  }, [inviteCode, navigation])

  return (
    <>
      <View style={[styles.accent, { height: top }]} />
      <KeyboardAwareScrollView
        bottomOffset={sizes.control * 2}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        <Stack align="center" gap="xs" style={[styles.accent, styles.hero]}>
          <Mark size={84} />
          <Text variant="figure" role="heading" aria-level={1} color="onAccent">
            Forecourt
          </Text>
          <Text color="onAccent" center>
            {t('auth.tagline')}
          </Text>
        </Stack>
        <Stack padding="lg" style={styles.column}>
          <Card gap="md" style={styles.card}>
            {expired && <Banner message={t('common.signInAgain')} />}
            <TextField
              control={control}
              name="email"
              kind="email"
              autoComplete="email"
              label={t('auth.email')}
              onSubmitEditing={() => setFocus('password')}
            />
            <TextField
              control={control}
              name="password"
              kind="password"
              label={t('auth.password')}
              onSubmitEditing={withServer(signIn)}
            />
            <FormError control={control} />
            <Stack gap="xs">
              <Button label={t('auth.signIn')} loading={formState.isSubmitting} onPress={withServer(signIn)} />
              <Button
                small
                variant="text"
                label={t('auth.forgot')}
                onPress={withServer(() => navigation.navigate('ForgotPassword'))}
              />
            </Stack>
          </Card>
          <Text variant="caption" center>
            {t('auth.newHere')}
          </Text>
          <Stack gap="sm">
            <Button
              small
              variant="secondary"
              icon="storefront-outline"
              label={t('auth.createBusiness')}
              onPress={withServer(() => navigation.navigate('SignUp'))}
            />
            <Button
              small
              variant="secondary"
              icon="account-plus-outline"
              label={t('auth.haveInvite')}
              onPress={withServer(() => navigation.navigate('JoinTeam'))}
            />
          </Stack>
          <Row wrap justify="center" gap="none">
            <Button
              small
              variant="text"
              icon="translate"
              label={LANGUAGE_NAMES[language]}
              onPress={() => setSheet('language')}
            />
            {!IS_WEB && (
              <Button
                small
                variant="text"
                icon="server-network"
                label={server ? t('auth.serverIs', { address: server }) : t('auth.server')}
                onPress={() => setSheet('server')}
              />
            )}
          </Row>
        </Stack>
      </KeyboardAwareScrollView>
      {sheet === 'server' && <ServerSheet onClose={() => setSheet(null)} />}
      <OptionSheet
        visible={sheet === 'language'}
        title={t('auth.appLanguage')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={EntryService.pickLanguage}
        onClose={() => setSheet(null)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  accent: { backgroundColor: colors.accent },
  hero: { padding: space.xxl, paddingBottom: OVERLAP + space.sm },
  column: { width: '100%', maxWidth: 440, alignSelf: 'center', marginTop: -OVERLAP },
  card: { padding: space.lg, paddingBottom: space.sm },
})

export default SignIn
