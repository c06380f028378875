import type { Phrases } from '@forecourt/contract'

export default {
  monthly: { en: 'Monthly rate', pt: 'Taxa ao mês', es: 'Tasa mensual' },
  yearly: { en: 'Yearly rate', pt: 'Taxa ao ano', es: 'Tasa anual' },
  use_monthly: { en: 'Use monthly', pt: 'Usar ao mês', es: 'Usar mensual' },
  use_yearly: { en: 'Use yearly', pt: 'Usar ao ano', es: 'Usar anual' },
  both: {
    en: '%{monthly} a month is %{yearly} a year (12 × monthly)',
    pt: '%{monthly} ao mês é %{yearly} ao ano (12 × a mensal)',
    es: '%{monthly} al mes es %{yearly} al año (12 × la mensual)',
  },
  twelveTimes: {
    en: 'The yearly rate is 12 × the monthly',
    pt: 'A taxa ao ano é 12 × a mensal',
    es: 'La tasa anual es 12 × la mensual',
  },
  looksYearly: {
    en: '%{monthly} a month is %{yearly} a year. Did you mean %{monthly} a year?',
    pt: '%{monthly} ao mês é %{yearly} ao ano. Você quis dizer %{monthly} ao ano?',
    es: '%{monthly} al mes es %{yearly} al año. ¿Querías decir %{monthly} al año?',
  },
  itIsYearly: { en: 'It is yearly', pt: 'É ao ano', es: 'Es anual' },
  tooHigh: { en: 'Must be %{most}% or less', pt: 'Deve ser %{most}% ou menos', es: 'Debe ser %{most}% o menos' },
} satisfies Phrases
