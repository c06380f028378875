import debounce from 'lodash.debounce'
import { type ReactElement, useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import { space } from '@/config/theme'
import { t } from '@/lang/i18n'
import Icon from './Icon'
import IconButton from './IconButton'
import InputBox from './InputBox'

interface Props {
  /** Also shown while it is empty. */
  label: string
  /** Hears the trimmed text once the typing pauses. */
  onSearch: (text: string) => void
  initial?: string
  autoFocus?: boolean
}

/** A search box. */
const SearchField = ({ label, onSearch, initial = '', autoFocus }: Props): ReactElement => {
  const [text, setText] = useState(initial)
  const listener = useRef(onSearch)
  useEffect(() => {
    listener.current = onSearch
  })
  const [search] = useState(() => debounce((typed: string) => listener.current(typed.trim()), 250))
  useEffect(() => search.cancel, [search])
  const type = (typed: string): void => {
    setText(typed)
    search(typed)
  }

  return (
    <InputBox
      small
      role="searchbox"
      label={label}
      placeholder={label}
      value={text}
      maxLength={100}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      onChangeText={type}
      onSubmitEditing={() => search.flush()}
      prefix={<Icon name="magnify" />}
      suffix={
        text !== '' && (
          <View style={{ marginRight: -space.md }}>
            <IconButton variant="plain" icon="close" label={t('common.clear')} onPress={() => type('')} />
          </View>
        )
      }
    />
  )
}

export default SearchField
