import { leadSourceApi, LONGEST_SOURCE_LABEL, sourceLabel } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { z } from 'zod'
import {
  Button,
  Card,
  FormError,
  IconButton,
  ListRow,
  QueryView,
  Section,
  Stack,
  Text,
  TextField,
} from '@/components/kit'
import { useRead, useWrite } from '@/hooks/useApi'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'

const newNameSchema = z.object({ add: sourceLabel.min(1) })

/** The sources that the new-lead form offers. */
const SourceNames = (): ReactElement => {
  const sources = useRead(leadSourceApi.list)
  const remove = useWrite(leadSourceApi.change)
  const add = useWrite(leadSourceApi.change, { onError: () => true })
  const form = useZodForm(newNameSchema, { defaultValues: { add: '' } })
  const save = form.submit(async (body) => {
    await add.mutateAsync({ body })
    form.reset()
  })

  const rowOf = (name: string): ReactElement => (
    <ListRow
      key={name}
      title={name}
      right={
        <IconButton
          icon="close"
          label={t('intake.removeName', { name })}
          onPress={() => remove.mutate({ body: { remove: name } })}
        />
      }
    />
  )

  return (
    <Section title={t('intake.names')}>
      <Text variant="caption">{t('intake.namesHint')}</Text>
      <QueryView query={sources}>
        {({ offered }) => (
          <Card flush>
            {offered.map(rowOf)}
            <Stack padding="md">
              <TextField
                control={form.control}
                name="add"
                label={t('intake.newName')}
                maxLength={LONGEST_SOURCE_LABEL}
                onSubmitEditing={save}
              />
              <FormError control={form.control} />
              <Button variant="secondary" icon="plus" label={t('intake.addName')} onPress={save} />
            </Stack>
          </Card>
        )}
      </QueryView>
    </Section>
  )
}

export default SourceNames
