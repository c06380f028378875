import { type ReactElement, useState } from 'react'
import { StyleSheet, type TextInputProps } from 'react-native'
import { IS_WEB } from '@/config/env.config'
import { sizes } from '@/config/theme'
import { useIsDesk } from '@/hooks/useIsDesk'
import IconButton from './IconButton'
import InputBox from './InputBox'
import Row from './Row'
import Stack from './Stack'

const TALLEST = 132

interface Props {
  label: string
  sendLabel: string
  maxLength?: number
  value: string
  onChange: (text: string) => void
  /** Never called while the text is blank. */
  onSend: () => void
}

/** A box that grows with its text, and the button that sends it. At a desk, Enter sends too. */
const MessageBox = ({ label, sendLabel, maxLength, value, onChange, onSend }: Props): ReactElement => {
  const desk = useIsDesk()
  const [textHeight, setTextHeight] = useState<number>(sizes.touch)
  const blank = value.trim() === ''
  const send = (): void => {
    if (!blank) {
      setTextHeight(sizes.touch)
      onSend()
    }
  }

  // A phone's field grows by itself, and a browser's does not.
  const inBrowser: TextInputProps = {
    numberOfLines: 1,
    style: [styles.input, { height: value ? textHeight : sizes.touch }],
    onContentSizeChange: ({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height),
    onKeyPress: (event) => {
      const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>
      if (desk && key === 'Enter' && !shiftKey && !isComposing) {
        event.preventDefault()
        send()
      }
    },
  }

  return (
    <Row flex align="flex-end">
      <Stack flex>
        <InputBox
          small
          multiline
          label={label}
          placeholder={label}
          maxLength={maxLength}
          value={value}
          onChangeText={onChange}
          style={styles.input}
          {...(IS_WEB && inBrowser)}
        />
      </Stack>
      <IconButton variant="primary" icon="send" label={sendLabel} disabled={blank} onPress={send} />
    </Row>
  )
}

const styles = StyleSheet.create({
  input: { maxHeight: TALLEST, lineHeight: 22, paddingVertical: 11 },
})

export default MessageBox
