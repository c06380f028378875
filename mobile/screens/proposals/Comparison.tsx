import type { Figures } from '@forecourt/contract'
import { type OfferOption, smallestUnitOf, subtotalOf } from '@forecourt/rules'
import { type ReactElement, useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { Row, Stack, Text, Touchable } from '@/components/kit'
import { colors, radius, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useBusiness } from '@/stores/session'

/** The rough width of one digit, including its share of the column's margins. */
const DIGIT_WIDTH = 7.8

interface Props {
  /** With the figures of the option that is chosen. */
  offer: Figures
  onChoose: (term: number) => void
}

/** The terms side by side, each a column that can be chosen. Amounts too long for that go two to a line. */
const Comparison = ({ offer: chosen, onChoose }: Props): ReactElement => {
  const options = chosen.options
  const isChosen = ({ term_months }: OfferOption): boolean => term_months === chosen.term_months
  const { locale, money, currencySymbol } = useFormat()
  const { fontScale } = useWindowDimensions()
  const [width, setWidth] = useState(Infinity)
  const { currency } = useBusiness()
  const digits = smallestUnitOf(currency) === 1 ? 2 : 0
  const aligned = useMemo(() => new Intl.NumberFormat(locale, { minimumFractionDigits: digits }), [locale, digits])
  const amount = (cents: number): string => aligned.format(cents / 100)
  const longest = Math.max(
    ...options.flatMap((offer) => [amount(offer.total_cents).length, amount(offer.installment_cents).length * 1.2]),
  )
  const crowded = longest * DIGIT_WIDTH * fontScale * options.length > width
  const notes = [
    t('proposals.financing', { amount: money(subtotalOf(chosen) - chosen.down_cents) }),
    chosen.last_installment_cents !== chosen.installment_cents &&
      t('proposals.lastIs', { amount: money(chosen.last_installment_cents) }),
    t('proposals.amountsIn', { currency: currencySymbol }),
  ]

  return (
    <Stack gap="sm">
      <Row
        role="radiogroup"
        aria-label={t('proposals.installments')}
        gap="xs"
        align="stretch"
        wrap={crowded}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {options.map((offer) => (
          <Touchable
            key={offer.term_months}
            role="radio"
            aria-checked={isChosen(offer)}
            onPress={() => onChoose(offer.term_months)}
            style={[styles.column, crowded && styles.half, isChosen(offer) && styles.chosen]}
          >
            <Text variant="label" center color={isChosen(offer) ? 'accentText' : 'text'}>
              {t('proposals.months', { count: offer.term_months })}
            </Text>
            {(['installment', 'interest', 'total'] as const).map((figure) => (
              <Stack key={figure} gap="none">
                <Text variant="caption" center style={styles.name}>
                  {t(`proposals.${figure}`)}
                </Text>
                <Text variant={figure === 'installment' ? 'heading' : 'caption'} color="text" center>
                  {amount(offer[`${figure}_cents`])}
                </Text>
              </Stack>
            ))}
          </Touchable>
        ))}
      </Row>
      <Text variant="caption">{notes.filter(Boolean).join(' ')}</Text>
    </Stack>
  )
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    flexBasis: 0,
    gap: space.xs,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  half: { flexBasis: '40%' },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tint, boxShadow: `0 0 0 1px ${colors.accent}` },
  name: { fontSize: 12, lineHeight: 16 },
})

export default Comparison
