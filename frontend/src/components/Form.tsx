import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Typography from '@mui/material/Typography'
import type { BaseSyntheticEvent, ReactElement, ReactNode } from 'react'
import { useSite } from '@/context/site'
import forms from '@/lang/forms'
import Problem from './Problem'

interface Props {
  onSubmit: (event: BaseSyntheticEvent) => unknown
  action: string
  busy: boolean
  failure: string | undefined
  children: ReactNode
}

/** Fields, the button that sends them, and why that failed. */
const Form = ({ onSubmit, action, busy, failure, children }: Props): ReactElement => {
  const { t, store } = useSite()
  return (
    <Box
      component="form"
      noValidate
      onSubmit={onSubmit}
      sx={{ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)', gap: 2.5 }}
    >
      {children}
      {failure && <Problem>{failure}</Problem>}
      <Button type="submit" variant="contained" size="large" loading={busy} loadingPosition="start">
        {action}
      </Button>
      <Typography variant="body2" color="textSecondary" align="center" sx={{ mt: -1 }}>
        {t(forms.onlyDealer, { name: store.name })}
      </Typography>
    </Box>
  )
}

export default Form
