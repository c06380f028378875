import { savedReplyApi, type Vehicle } from '@forecourt/contract'
import { fillReply, vehicleTitle } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Chip } from '@/components/kit'
import VehiclePicker from '@/components/VehiclePicker'
import { space } from '@/config/theme'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import type { Way } from '@/hooks/useWaysByHand'
import { t } from '@/lang/i18n'
import { useBusiness, useMember } from '@/stores/session'
import { confirmLinkReach } from '@/utils/links'

interface Props {
  name: string
  /** The car that they are asking about. */
  car: string | undefined
  text: string
  onChange: (text: string) => void
  /** The ways besides that of the Send button. */
  ways: Way[]
  onSendBy: (way: Way) => void
}

/** One strip over the message box: saved replies while the box is empty, then the other ways to send what is in it. */
const ReplyChips = ({ name, car, text, onChange, ways, onSendBy }: Props): ReactElement => {
  const business = useBusiness()
  const member = useMember()
  const format = useFormat()
  const replies = useRead(savedReplyApi.list).data?.items ?? []
  const [picking, setPicking] = useState(false)
  const isEmpty = text.trim() === ''
  const facts = { name, car, seller: member.name, business: business.name }

  const addCar = async (vehicle: Vehicle): Promise<void> => {
    if (await confirmLinkReach()) {
      const line = [vehicleTitle(vehicle), format.distance(vehicle.mileage), format.money(vehicle.price_cents)]
      const offer = `${line.join(' · ')}\n${vehicle.storefront_url}`
      onChange(isEmpty ? offer : `${text.trim()}\n\n${offer}`)
    }
  }

  const replyChips = replies.map(({ id, title, body }) => (
    <Chip key={id} label={title} onPress={() => onChange(fillReply(body, facts, business.language))} />
  ))
  const wayChips = ways.map((way) => (
    <Chip
      key={way.via}
      icon={way.icon}
      label={way.name}
      accessibilityLabel={t('answers.sendBy', { way: way.name })}
      onPress={() => onSendBy(way)}
    />
  ))

  return (
    <>
      <ScrollView
        key={String(isEmpty)}
        horizontal
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        {!isEmpty && wayChips}
        <Chip icon="car-outline" label={t('answers.sendCar')} onPress={() => setPicking(true)} />
        {isEmpty && replyChips}
      </ScrollView>
      <VehiclePicker visible={picking} title={t('answers.sendCar')} onClose={() => setPicking(false)} onPick={addCar} />
    </>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  chips: { gap: space.sm, paddingHorizontal: space.md },
})

export default ReplyChips
