import { fold } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { colors, radius, sizes, space } from '@/config/theme'
import { t } from '@/lang/i18n'
import type { Option } from './Choices'
import EmptyState from './EmptyState'
import Icon from './Icon'
import SearchField from './SearchField'
import Sheet from './Sheet'
import Stack from './Stack'
import Text from './Text'
import Touchable from './Touchable'

/** A longer list gets a search box. */
const MOST_WITHOUT_SEARCH = 12

interface Props<Value> {
  visible: boolean
  onClose: () => void
  title: string
  options: readonly Option<Value>[]
  value?: Value | null
  onChange: (value: Value) => void
}

const SearchedOptions = <Value = unknown,>({
  options,
  row,
}: {
  options: readonly Option<Value>[]
  row: (option: Option<Value>) => ReactElement
}): ReactElement => {
  const [search, setSearch] = useState('')
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('common.search')} onSearch={setSearch} />
      </View>
      <FlatList
        role="radiogroup"
        data={options.filter(({ label, detail = '' }) => fold(`${label} ${detail}`).includes(fold(search)))}
        keyExtractor={({ value }) => String(value)}
        renderItem={({ item }) => row(item)}
        initialNumToRender={14}
        ListEmptyComponent={<EmptyState icon="magnify" title={t('common.noMatches')} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  )
}

/** A sheet to choose one option from. It closes on a choice. */
const OptionSheet = <Value = unknown,>({ options, value, onChange, ...sheet }: Props<Value>): ReactElement => {
  const row = (option: Option<Value>): ReactElement => {
    const chosen = option.value === value
    const choose = (): void => {
      sheet.onClose()
      onChange(option.value)
    }
    return (
      <Touchable
        key={String(option.value)}
        role="radio"
        aria-checked={chosen}
        disabled={option.disabled}
        onPress={choose}
        style={[styles.row, chosen && styles.chosen]}
      >
        {option.icon && <Icon name={option.icon} />}
        <Stack flex gap="none">
          <Text variant={chosen ? 'strong' : 'body'}>{option.label}</Text>
          {Boolean(option.detail) && <Text variant="caption">{option.detail}</Text>}
        </Stack>
        {chosen && <Icon name="check" color="accent" />}
      </Touchable>
    )
  }

  return options.length > MOST_WITHOUT_SEARCH ? (
    <Sheet {...sheet} scroll={false}>
      <SearchedOptions options={options} row={row} />
    </Sheet>
  ) : (
    <Sheet {...sheet} flush>
      <View role="radiogroup">{options.map(row)}</View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { paddingHorizontal: space.xs },
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: colors.tint },
})

export default OptionSheet
