import '@/config/polyfills'
import { price } from '@forecourt/contract'
import { instantAt } from '@forecourt/rules'
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { NavigationContainer } from '@react-navigation/native'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { Portal } from 'react-native-paper'
import { z } from 'zod'
import { Button, DateField, MoneyField, TimeField } from '@/components/kit'
import { useZodForm } from '@/hooks/useZodForm'
import { useSession } from '@/stores/session'
import { createFormat } from '@/utils/format'

const business: any = { country: 'BR', currency: 'BRL', distance_unit: 'km', time_zone: 'America/Sao_Paulo' }
const show = (element: ReactElement) =>
  render(
    <NavigationContainer>
      <Portal.Host>{element}</Portal.Host>
    </NavigationContainer>,
  )

beforeEach(() => useSession.setState({ business, chosenLanguage: 'pt' }))

const PriceForm = ({ cents, onSave }: { cents?: number; onSave: (cents: number) => void }) => {
  const { control, submit } = useZodForm(z.object({ cents: price }), { defaultValues: { cents } })
  return (
    <>
      <MoneyField control={control} name="cents" label="Preço" />
      <Button label="Salvar" onPress={submit((values) => onSave(values.cents))} />
    </>
  )
}
const save = () => act(async () => fireEvent.press(screen.getByText('Salvar')))

test('1.400,50 typed in Portuguese is saved as 140050 cents, and reopens as typed', async () => {
  const onSave = jest.fn()
  show(<PriceForm onSave={onSave} />)
  fireEvent.changeText(screen.getByLabelText('Preço'), '1.400,50')
  await save()
  show(<PriceForm cents={onSave.mock.calls[0][0]} onSave={onSave} />)
  expect(screen.getByLabelText('Preço')).toHaveDisplayValue('1.400,50')
  await save()
  expect(onSave.mock.calls).toEqual([[140_050], [140_050]])
})

test('an unclear amount stays as typed, with an example, and is not saved', async () => {
  const onSave = jest.fn()
  show(<PriceForm cents={100} onSave={onSave} />)
  fireEvent.changeText(screen.getByLabelText('Preço'), '1400.50')
  await save()
  expect(screen.getByText('Escreva assim: 21.400,50')).toBeOnTheScreen()
  expect(screen.getByLabelText('Preço')).toHaveDisplayValue('1400.50')
  expect(onSave).not.toHaveBeenCalled()
})

test.each([
  [DateField, '2027-03-01', '2027-03-14'],
  [TimeField, '18:00', '02:30'],
])("the platform's picker gives wall-clock text (%#)", async (ClockField, value, picked) => {
  const onChange = jest.fn()
  show(<ClockField label="Quando" value={value} onChange={onChange} />)
  await act(async () => fireEvent.press(screen.getByRole('button')))
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
      : screen.UNSAFE_getByType('DateTimePicker' as any).props
  expect(picker.timeZoneName).toBe('UTC')
  const date = new Date(picker.value)
  if (ClockField === DateField) {
    date.setUTCDate(14)
  } else {
    date.setUTCHours(2, 30)
  }
  act(() => picker.onValueChange({}, date))
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByText('Pronto'))
  }
  expect(onChange.mock.calls).toEqual([[picked]])
})

test("times are in the business's zone and amounts in its money", () => {
  const format = createFormat(business, 'pt', new Date('2027-03-11T01:00:00Z'))
  expect(format.today).toBe('2027-03-10')
  expect(format.when('2027-03-11T01:30:00Z')).toBe('Hoje 22:30')
  expect(format.when('2027-03-11T03:00:00Z')).toBe('Amanhã 00:00')
  expect(format.instant('2027-03-11T03:00:00Z', 'time')).toBe('00:00')
  expect(format.instant('2027-03-11T01:30:00Z', 'longDay')).toBe('quarta-feira, 10 de março')
  expect(['2027-03-11T00:55:00Z', '2027-03-10T22:00:00Z', '2027-03-09T00:00:00Z'].map(format.late)).toEqual([
    '5 min de atraso',
    '3 h de atraso',
    '2 dias de atraso',
  ])
  expect(format.money(140_050)).toMatch(/^R\$\s1\.400,50$/)
  expect(instantAt({ date: '2027-03-14', time: '02:30' }, 'America/Indiana/Indianapolis').toISOString()).toBe(
    '2027-03-14T07:30:00.000Z',
  )
})
