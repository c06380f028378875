import { CAR_SORT_NAMES, PUBLIC_CAR_SORTS, type StockSearch } from '@forecourt/rules'
import { styled } from '@mui/material/styles'
import type { ReactElement } from 'react'
import { colors, RADIUS } from '@/config/theme'
import { useSite } from '@/context/site'
import pages from '@/lang/pages'
import { SEARCH_FORM } from './SearchBox'

const Controls = styled('div')({
  display: 'grid',
  gridTemplateColumns: 'repeat(2, minmax(0, 200px))',
  gap: 12,
  '& label': { display: 'grid', gap: 4, fontSize: '0.8125rem', color: colors.muted },
  '& select': {
    width: '100%',
    height: 44,
    paddingInline: 10,
    font: 'inherit',
    fontSize: '1rem',
    color: colors.text,
    backgroundColor: colors.card,
    border: `1px solid ${colors.line}`,
    borderRadius: RADIUS,
  },
})

interface Props {
  search: StockSearch
  onChange: (change: Partial<StockSearch>) => void
}

/** The top price and the order. They belong to the search form, which sends them along where there is no script. */
const StockControls = ({ search, onChange }: Props): ReactElement => {
  const { t, money, priceSteps } = useSite()
  // A shared address can name a price that is no step today.
  const prices = [...new Set([...priceSteps, Number(search.max_price_cents)])].filter(Boolean)
  prices.sort((one, other) => one - other)
  return (
    <Controls>
      <label>
        {t(pages.topPrice)}
        <select
          form={SEARCH_FORM}
          name="max_price_cents"
          value={search.max_price_cents}
          onChange={({ target }) => onChange({ max_price_cents: target.value })}
        >
          <option value="">{t(pages.anyPrice)}</option>
          {prices.map((cents) => (
            <option key={cents} value={cents} suppressHydrationWarning>
              {money(cents)}
            </option>
          ))}
        </select>
      </label>
      <label>
        {t(pages.sortBy)}
        <select
          form={SEARCH_FORM}
          name="sort"
          value={search.sort}
          onChange={({ target }) => onChange({ sort: target.value })}
        >
          {PUBLIC_CAR_SORTS.map((sort) => (
            <option key={sort} value={sort === 'newest' ? '' : sort}>
              {t(CAR_SORT_NAMES[sort])}
            </option>
          ))}
        </select>
      </label>
    </Controls>
  )
}

export default StockControls
