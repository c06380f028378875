import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { Banner, Card, ListRow, OptionSheet, Section } from '@/components/kit'
import RegionRow from '@/components/RegionRow'
import { useMembers } from '@/hooks/useMembers'
import { useBusinessChange } from '@/hooks/useSettings'
import { t } from '@/lang/i18n'
import { useBusiness } from '@/stores/session'
import { confirm } from '@/utils/confirm'
import { cityOf } from '@/utils/format'
import type { Region } from '@/utils/region'
import UsualFeesSheet from './UsualFeesSheet'

/** The part of Settings that only an owner sees. */
const BusinessSettings = (): ReactElement => {
  const navigation = useNavigation()
  const business = useBusiness()
  const { country, time_zone, currency, distance_unit, language, lead_assignment, lead_assignee_id } = business
  const change = useBusinessChange()
  const [editingFees, setEditingFees] = useState(false)
  const [choosing, setChoosing] = useState(false)

  const saveRegion = async (region: Region, body: Partial<Region>): Promise<boolean> => {
    const city = cityOf(region.time_zone)
    const agreed =
      region.time_zone === time_zone ||
      (await confirm({
        title: t('settings.zoneTitle', { city }),
        message: t('settings.zoneMessage', { city }),
        action: t('settings.changeZone'),
      }))
    return (
      agreed &&
      change.mutateAsync({ body }).then(
        () => true,
        () => false,
      )
    )
  }

  const receiver = lead_assignment === 'member' ? lead_assignee_id : lead_assignment
  const receivers = [
    { value: 'owner', label: t('settings.toOwner') },
    { value: 'in_turn', label: t('settings.inTurn') },
    ...useMembers().map(({ id, name }) => ({ value: id, label: name })),
  ]
  const saveReceiver = (value: string): void =>
    change.mutate({
      body:
        value === 'owner' || value === 'in_turn'
          ? { lead_assignment: value, lead_assignee_id: null }
          : { lead_assignment: 'member', lead_assignee_id: value },
    })

  return (
    <Section title={t('settings.business')}>
      <Card flush>
        <RegionRow
          region={{ country, time_zone, currency, distance_unit, language }}
          locked={business.units_locked}
          onSave={saveRegion}
        />
        <ListRow
          icon="account-arrow-right-outline"
          title={t('settings.newLeads')}
          subtitle={receivers.find(({ value }) => value === receiver)?.label}
          onPress={() => setChoosing(true)}
        />
        <ListRow
          icon="playlist-play"
          title={t('teamwork.plans')}
          onPress={() => navigation.navigate('FollowUpPlans')}
        />
        <ListRow
          icon="tray-arrow-down"
          title={t('intake.title')}
          subtitle={t('intake.about')}
          onPress={() => navigation.navigate('LeadSources')}
        />
        <ListRow
          icon="receipt-text-outline"
          title={t('proposals.usualFees')}
          subtitle={business.usual_fees.map(({ label }) => label).join(', ') || undefined}
          onPress={() => setEditingFees(true)}
        />
        <ListRow icon="star-outline" title={t('settings.plan')} subtitle={t(`settings.${business.plan}`)} />
      </Card>
      {!business.mail_is_sent && (
        <Banner
          tone="warning"
          icon="email-off-outline"
          title={t('settings.noMailTitle')}
          message={t('settings.noMail')}
        />
      )}
      {editingFees && <UsualFeesSheet onClose={() => setEditingFees(false)} />}
      <OptionSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('settings.newLeads')}
        options={receivers}
        value={receiver}
        onChange={saveReceiver}
      />
    </Section>
  )
}

export default BusinessSettings
