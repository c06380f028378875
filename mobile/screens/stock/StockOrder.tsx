import { CAR_SORT_NAMES, CAR_SORTS, type CarSort } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { Button, OptionSheet, Row, Text } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useLanguage } from '@/stores/session'

interface Props {
  /** Unknown until the list has come. */
  count?: number
  sort: CarSort
  onSort: (sort: CarSort) => void
}

/** How many cars the list has, and the choice of their order. */
const StockOrder = ({ count, sort, onSort }: Props): ReactElement => {
  const language = useLanguage()
  const format = useFormat()
  const [choosing, setChoosing] = useState(false)
  const order = CAR_SORT_NAMES[sort][language]
  return (
    <Row justify="space-between">
      <Text variant="strong">
        {count === undefined ? '' : t('stockList.count', { count, total: format.number(count) })}
      </Text>
      <Button
        small
        variant="text"
        icon="sort"
        label={order}
        accessibilityLabel={`${t('stockList.sortBy')}: ${order}`}
        onPress={() => setChoosing(true)}
      />
      <OptionSheet
        visible={choosing}
        title={t('stockList.sortBy')}
        options={CAR_SORTS.map((value) => ({ value, label: CAR_SORT_NAMES[value][language] }))}
        value={sort}
        onChange={onSort}
        onClose={() => setChoosing(false)}
      />
    </Row>
  )
}

export default StockOrder
