import { type ReactElement, useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import type { Option } from './Choices'
import Field, { bind, type FieldProps, type Held, type InForm } from './Field'
import OptionSheet from './OptionSheet'
import PickerBox from './PickerBox'

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[]
  placeholder?: string
}

const SelectInput = <Value = unknown,>({
  options,
  placeholder,
  value,
  onChange,
  ...field
}: Props<Value> & Held<Value>): ReactElement => {
  const [open, setOpen] = useState(false)
  const { label, disabled, error, testID } = field
  const text = options.find((option) => option.value === value)?.label
  return (
    <Field {...field}>
      <PickerBox
        label={label}
        text={text}
        placeholder={placeholder}
        invalid={Boolean(error)}
        disabled={disabled}
        testID={testID}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        visible={open}
        onClose={() => setOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  )
}

/** One choice among many, made in a sheet. */
const SelectField = <Value, Values extends FieldValues, Parsed>(
  props: Props<Value> & (Held<Value> | InForm<Values, Parsed>),
): ReactElement => bind<Props<Value>, Value, Value, Values, Parsed>(SelectInput, props)

export default SelectField
