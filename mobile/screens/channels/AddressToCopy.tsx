import { setStringAsync } from 'expo-clipboard'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton, Row, Stack, Text } from '@/components/kit'
import { colors, radius } from '@/config/theme'
import { t } from '@/lang/i18n'
import { confirmLinkReach } from '@/utils/links'
import { toast } from '@/utils/toast'

/** An address of this server that a provider has to be given. */
const AddressToCopy = ({ label, url }: { label: string; url: string }): ReactElement => {
  const copy = async (): Promise<void> => {
    if (await confirmLinkReach()) {
      await setStringAsync(url)
      toast(t('channels.addressCopied'))
    }
  }
  return (
    <Row padding="sm" style={styles.box}>
      <Stack flex gap="none">
        <Text variant="label">{label}</Text>
        <Text variant="caption" selectable numberOfLines={1} ellipsizeMode="middle">
          {url}
        </Text>
      </Stack>
      <IconButton icon="content-copy" label={t('channels.copy', { what: label })} onPress={copy} />
    </Row>
  )
}

const styles = StyleSheet.create({
  box: { borderRadius: radius.md, backgroundColor: colors.page },
})

export default AddressToCopy
