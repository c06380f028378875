import { appointmentApi, appraisalApi, type Lead, leadApi, messageApi, proposalApi } from '@forecourt/contract'
import { type ReactElement, useEffect, useState } from 'react'
import { Button, Card, ListRow, QueryView, Screen, Section } from '@/components/kit'
import LeadPicker from '@/components/LeadPicker'
import StagePill from '@/components/StagePill'
import { useRead, useWrite } from '@/hooks/useApi'
import { useLead } from '@/hooks/useLead'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import * as LeadService from '@/services/LeadService'
import { contactOf } from '@/utils/leadText'
import MergePreview from './MergePreview'

const Person = ({ lead }: { lead: Lead }): ReactElement => (
  <Card flush>
    <ListRow title={lead.name} subtitle={contactOf(lead)} right={<StagePill lead={lead} />} />
  </Card>
)

/** Makes one lead of two, after showing what it will be. */
const LeadMerge = ({
  navigation,
  route: {
    params: { id, otherId },
  },
}: ScreenProps<'LeadMerge'>): ReactElement => {
  const lead = useLead(id)
  const other = useRead(leadApi.read, { params: { id: otherId ?? '' } }, { enabled: otherId !== undefined }).data
  const [picking, setPicking] = useState(otherId === undefined)
  const [swapped, setSwapped] = useState(false)
  const stays = swapped ? other : lead.data
  const joins = swapped ? lead.data : other

  const merge = useWrite(leadApi.merge, {
    once: true,
    success: t('leads.merged'),
    refreshes: [...LeadService.LEAD_AREAS, proposalApi, messageApi, appointmentApi, appraisalApi],
    onSuccess: (merged) => {
      LeadService.remember(merged)
      navigation.popTo('Lead', { id: merged.id })
    },
  })
  // Both ids now give the same lead: a colleague has merged them, or this merge did and its answer was lost.
  const mergedId = !merge.isPending && !merge.isSuccess && other?.id === lead.data?.id ? other?.id : undefined
  useEffect(() => {
    if (mergedId) {
      navigation.popTo('Lead', { id: mergedId })
    }
  }, [mergedId, navigation])

  const pick = (picked: Lead): void => {
    LeadService.remember(picked)
    setSwapped(false)
    navigation.setParams({ otherId: picked.id })
  }
  const footer = stays && joins && (
    <Button
      label={t('leads.mergeAction')}
      icon="call-merge"
      loading={merge.isPending}
      onPress={() => merge.mutate({ params: { id: stays.id }, body: { other_id: joins.id } })}
    />
  )

  return (
    <Screen title={t('leads.mergeTitle')} width="form" footer={footer}>
      <QueryView query={lead}>
        {() => (
          <>
            <Section
              title={t('leads.stays')}
              action={other !== undefined && { label: t('leads.swap'), onPress: () => setSwapped(!swapped) }}
            >
              {stays && <Person lead={stays} />}
            </Section>
            <Section
              title={t('leads.joins')}
              action={other !== undefined && { label: t('leads.chooseAnother'), onPress: () => setPicking(true) }}
            >
              {joins ? (
                <Person lead={joins} />
              ) : (
                <Button
                  variant="secondary"
                  icon="magnify"
                  label={t('leads.chooseDuplicate')}
                  onPress={() => setPicking(true)}
                />
              )}
            </Section>
            {stays && joins && <MergePreview stays={stays} joins={joins} />}
          </>
        )}
      </QueryView>
      <LeadPicker
        visible={picking}
        title={t('leads.chooseDuplicate')}
        exceptId={id}
        onClose={() => setPicking(false)}
        onPick={pick}
      />
    </Screen>
  )
}

export default LeadMerge
