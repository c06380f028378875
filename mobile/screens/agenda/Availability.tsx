import { appointmentApi } from '@forecourt/contract'
import { BOOKING_WINDOW, type Opening, weekdayOf } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { Banner, Button, Card, ListRow, QueryView, Screen, Section, SwitchField, Text } from '@/components/kit'
import { sizes } from '@/config/theme'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useBusinessChange } from '@/hooks/useSettings'
import { t } from '@/lang/i18n'
import { shortWeekday } from '@/utils/week'
import { useBusiness, useIsOwner } from '@/stores/session'
import OpeningSheet from './OpeningSheet'

/** The weekly hours that the storefront offers, and how the team hears of a booking. */
const Availability = (): ReactElement => {
  const format = useFormat()
  const business = useBusiness()
  const isOwner = useIsOwner()
  const hours = useRead(appointmentApi.availability)
  const [editing, setEditing] = useState<{ opening?: Opening }>()
  const change = useBusinessChange()
  const notices = { ...business, ...(change.isPending && change.variables.body) }

  return (
    <Screen title={t('common.availability')} width="form" onRefresh={hours.refetch}>
      {!isOwner && <Banner tone="neutral" icon="lock-outline" message={t('common.ownerOnly')} />}
      <Section title={t('agenda.weeklyHours')}>
        <Text variant="caption">{t('agenda.hoursHint', { ...BOOKING_WINDOW, city: format.zoneCity })}</Text>
        <QueryView query={hours}>
          {({ items }) => (
            <>
              {items.length === 0 ? (
                <Banner tone="warning" message={t('agenda.noHours')} />
              ) : (
                <Card flush>
                  {format.week(format.today).flatMap((date) =>
                    items.map(
                      ({ weekday, start_time, end_time, slot_minutes }, place) =>
                        weekday === weekdayOf(date) && (
                          <ListRow
                            key={place}
                            left={
                              <Text variant="strong" color="accentText" style={{ minWidth: sizes.touch }}>
                                {shortWeekday(date, format)}
                              </Text>
                            }
                            title={`${format.time(start_time)}–${format.time(end_time)}`}
                            subtitle={t('agenda.slotsOf', { count: slot_minutes })}
                            onPress={isOwner ? () => setEditing({ opening: items[place] }) : undefined}
                          />
                        ),
                    ),
                  )}
                </Card>
              )}
              {isOwner && (
                <Button
                  variant={items.length === 0 ? 'primary' : 'secondary'}
                  icon="plus"
                  label={t('agenda.addHours')}
                  onPress={() => setEditing({})}
                />
              )}
              {editing && (
                <OpeningSheet openings={items} edited={editing.opening} onClose={() => setEditing(undefined)} />
              )}
            </>
          )}
        </QueryView>
      </Section>
      <Section title={t('agenda.notices')}>
        <Card>
          <SwitchField
            label={t('agenda.noticeApp')}
            hint={t('agenda.noticeHint')}
            disabled={!isOwner}
            value={notices.booking_notice_app}
            onChange={(booking_notice_app) => change.mutate({ body: { booking_notice_app } })}
          />
          <SwitchField
            label={t('agenda.noticeEmail')}
            hint={t(business.mail_is_sent ? 'agenda.noticeHint' : 'agenda.mailNotSent')}
            disabled={!isOwner}
            value={notices.booking_notice_email}
            onChange={(booking_notice_email) => change.mutate({ body: { booking_notice_email } })}
          />
        </Card>
      </Section>
    </Screen>
  )
}

export default Availability
