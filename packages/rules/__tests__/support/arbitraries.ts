import fc from 'fast-check'

/**
 * Zones whose clocks change at midnight, by half an hour, southwards or backwards, and those at the ends of the day.
 */
const AWKWARD_ZONES = [
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'America/St_Johns',
  'America/Nuuk',
  'Europe/Dublin',
  'Africa/Cairo',
  'Africa/Casablanca',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
]

export const zones = fc.oneof(fc.constantFrom(...AWKWARD_ZONES), fc.constantFrom(...Intl.supportedValuesOf('timeZone')))

export const instants = fc.date({ min: new Date('2026-01-01'), max: new Date('2030-01-01'), noInvalidDate: true })

const twoDigits = (max: number) => fc.nat(max).map((value) => String(value).padStart(2, '0'))

export const wallTimes = fc.oneof(
  fc.constantFrom('00:00', '00:30', '01:30', '02:30', '03:30', '23:30'),
  fc.tuple(twoDigits(23), twoDigits(59)).map((parts) => parts.join(':')),
)

/** Checks a property on the same inputs every run. */
export const check = <Inputs>(property: fc.IProperty<Inputs>, numRuns = 100) =>
  fc.assert(property, { seed: 2027, numRuns })

export const iso = (dates: Date[]) => dates.map((date) => date.toISOString().replace(':00.000', ''))
