import { id as anId } from '@forecourt/contract'
import { vehicleTitle } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { useNavigate, useParams } from 'react-router'
import Field from '@/components/Field'
import Form from '@/components/Form'
import FormPage from '@/components/FormPage'
import VisitorFields from '@/components/VisitorFields'
import { useSite } from '@/context/site'
import { useDraftForm } from '@/hooks/useDraftForm'
import { useVehicle } from '@/hooks/useVehicle'
import forms from '@/lang/forms'
import { blankContact, contactForm } from '@/models/ContactForm'
import * as ConversationService from '@/services/ConversationService'
import * as MemoryService from '@/services/MemoryService'

/** An enquiry, which opens a conversation. */
const Contact = (): ReactElement => {
  const site = useSite()
  const { t } = site
  const navigate = useNavigate()
  const { id } = useParams()
  const { car } = useVehicle(id)
  const { control, submit, failure, formState } = useDraftForm('contact', contactForm, blankContact)

  const send = submit(async (values) => {
    // An id that is not valid, as from a link that was cut short, is left out so that the enquiry still goes.
    const vehicle_id = anId.safeParse(id).data
    const story_id = anId.safeParse(MemoryService.recall(site, 'story')).data
    await ConversationService.start(
      site,
      { ...values, vehicle_id, story_id, amendable: true },
      car ? vehicleTitle(car) : '',
    )
    await navigate('/conversation', { replace: true })
  })

  return (
    <FormPage title={t(forms.contactTitle)} lead={t(forms.contactLead)} car={car}>
      <Form onSubmit={send} action={t(forms.send)} busy={formState.isSubmitting} failure={failure}>
        <VisitorFields control={control} />
        <Field control={control} name="message" label={t(forms.message)} multiline minRows={3} />
      </Form>
    </FormPage>
  )
}

export default Contact
