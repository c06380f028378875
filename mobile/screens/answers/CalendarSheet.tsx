import { calendarApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Banner, Button, QueryView, Row, Sheet, Text } from '@/components/kit'
import { useRead, useWrite } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import { confirm } from '@/utils/confirm'
import AddressToCopy from '../channels/AddressToCopy'

/** Makes, shows, renews and ends a member's private calendar address. */
const CalendarSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  // Looking must not make an address, and a secret is not kept on the device.
  const query = useRead(calendarApi.address, { query: { make: 'false' } }, { fleeting: true })
  const renewal = useWrite(calendarApi.renew)
  const ending = useWrite(calendarApi.end)

  const mayEnd = (action: string): Promise<boolean> =>
    confirm({ title: action, message: t('answers.addressEnds'), action, danger: true })
  const renew = async (): Promise<unknown> => (await mayEnd(t('answers.renewAddress'))) && renewal.mutate({})
  const end = async (): Promise<unknown> => (await mayEnd(t('answers.endAddress'))) && ending.mutate({})

  return (
    <Sheet visible title={t('answers.calendar')} onClose={onClose}>
      <Text>{t('answers.calendarHint')}</Text>
      <Banner tone="warning" title={t('answers.calendarLateTitle')} message={t('answers.calendarLate')} />
      <QueryView query={query}>
        {({ url }) =>
          url === null ? (
            <Button label={t('answers.makeAddress')} loading={renewal.isPending} onPress={() => renewal.mutate({})} />
          ) : (
            <>
              <AddressToCopy label={t('answers.address')} url={url} />
              <Text variant="caption">{t('answers.addressHint')}</Text>
              <Row wrap justify="center">
                <Button
                  small
                  variant="text"
                  label={t('answers.renewAddress')}
                  loading={renewal.isPending}
                  onPress={renew}
                />
                <Button
                  small
                  variant="dangerText"
                  label={t('answers.endAddress')}
                  loading={ending.isPending}
                  onPress={end}
                />
              </Row>
            </>
          )
        }
      </QueryView>
    </Sheet>
  )
}

export default CalendarSheet
