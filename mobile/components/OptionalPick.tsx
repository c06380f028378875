import type { ReactElement } from 'react'
import { Field, IconButton, PickerBox, Row, Stack } from '@/components/kit'
import { t } from '@/lang/i18n'

interface Props {
  label: string
  hint?: string
  /** What is picked, in words. */
  text?: string
  onPick: () => void
  onClear: () => void
}

/** A field that opens a picker of records, and can be emptied again. */
const OptionalPick = ({ label, hint, text, onPick, onClear }: Props): ReactElement => (
  <Field label={label} hint={hint} optional>
    <Row>
      <Stack flex>
        <PickerBox label={label} text={text} onPress={onPick} />
      </Stack>
      {Boolean(text) && <IconButton variant="plain" icon="close" label={t('common.clear')} onPress={onClear} />}
    </Row>
  </Field>
)

export default OptionalPick
