import { inLanguage, proposalQuestionSchema } from '@forecourt/contract'
import { zodResolver } from '@hookform/resolvers/zod'
import Typography from '@mui/material/Typography'
import { type ReactElement, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useSite } from '@/context/site'
import words from '@/lang/proposal'
import * as ProposalService from '@/services/ProposalService'
import { randomId } from '@/utils/randomId'
import Field from './Field'
import Form from './Form'

/** A question for the seller, who answers by the customer's own phone or e-mail. */
const ProposalQuestion = ({ token }: { token: string }): ReactElement => {
  const site = useSite()
  const { t } = site
  const [clientId] = useState(randomId)
  const [outcome, setOutcome] = useState<{ sent?: true; failure?: string }>({})
  const form = useForm({
    resolver: zodResolver(proposalQuestionSchema, inLanguage(site.store.language)),
    defaultValues: { question: '' },
  })
  const send = form.handleSubmit(async ({ question }) => {
    setOutcome({})
    try {
      await ProposalService.ask(site, token, question, clientId)
      form.reset()
      setOutcome({ sent: true })
    } catch (error) {
      setOutcome({ failure: (error as Error).message })
    }
  })

  return (
    <Form onSubmit={send} action={t(words.ask)} busy={form.formState.isSubmitting} failure={outcome.failure}>
      <Field control={form.control} name="question" label={t(words.question)} multiline minRows={2} />
      {outcome.sent && <Typography role="status">{t(words.asked)}</Typography>}
    </Form>
  )
}

export default ProposalQuestion
