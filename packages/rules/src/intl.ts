/** Keeps what `build` makes for each key: an Intl formatter costs far more to build than to use. */
const kept = <Options, Made>(
  build: (locale: string, options: Options) => Made,
): ((locale: string, options: Options) => Made) => {
  const made = new Map<string, Made>()
  return (locale, options) => {
    const key = locale + JSON.stringify(options)
    const value = made.get(key) ?? build(locale, options)
    made.set(key, value)
    return value
  }
}

export const numberFormat = kept((locale, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options))

export const dateTimeFormat = kept(
  (locale, options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
)
