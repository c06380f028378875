import { opportunityApi, type Purchase } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Button, Card, ListRow, Section, Text } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useUndoPurchase } from '@/hooks/useUndoSale'
import { t } from '@/lang/i18n'
import { useIsOwner } from '@/stores/session'

const PurchaseRow = ({ purchase }: { purchase: Purchase }): ReactElement => {
  const { sale_id, vehicle_id, vehicle_title, price_cents, bought_at, seller_name } = purchase
  const navigation = useNavigation()
  const format = useFormat()
  const isOwner = useIsOwner()
  const undo = useUndoPurchase()
  const facts = [price_cents && format.money(price_cents), bought_at && format.instant(bought_at, 'date'), seller_name]

  return (
    <ListRow
      icon="car-key"
      title={vehicle_title ?? t('leads.noCarFromStock')}
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={vehicle_id ? () => navigation.navigate('Vehicle', { id: vehicle_id }) : undefined}
      right={
        isOwner && sale_id ? (
          <Button
            small
            variant="text"
            label={t('common.undo')}
            accessibilityLabel={t('stock.undoSale')}
            onPress={() => undo(sale_id, vehicle_id !== null)}
          />
        ) : undefined
      }
    />
  )
}

/** What a customer has bought, newest first. */
const Purchases = ({ leadId }: { leadId: string }): ReactElement => {
  const { data, error } = useRead(opportunityApi.purchases, { params: { id: leadId } })

  return (
    <Section title={t('leads.purchases')} testID="purchases">
      {data ? (
        <Card flush>
          {data.items.map((purchase, place) => (
            <PurchaseRow key={purchase.sale_id ?? place} purchase={purchase} />
          ))}
        </Card>
      ) : (
        <Text variant="caption">{error?.message}</Text>
      )}
    </Section>
  )
}

export default Purchases
