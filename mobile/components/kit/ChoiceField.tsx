import type { ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import Choices, { type ChoicesProps } from './Choices'
import Field, { bind, type FieldProps, type Held, type InForm } from './Field'

type Props<Value> = FieldProps & Pick<ChoicesProps<Value>, 'options' | 'layout'>

const ChoiceInput = <Value = unknown,>(props: Props<Value> & Held<Value>): ReactElement => (
  <Field {...props}>
    <Choices {...props} />
  </Field>
)

/** One choice among a few, as labelled chips. */
const ChoiceField = <Value, Values extends FieldValues, Parsed>(
  props: Props<Value> & (Held<Value> | InForm<Values, Parsed>),
): ReactElement => bind<Props<Value>, Value, Value, Values, Parsed>(ChoiceInput, props)

export default ChoiceField
