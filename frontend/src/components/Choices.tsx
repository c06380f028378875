import Box from '@mui/material/Box'
import FormHelperText from '@mui/material/FormHelperText'
import { styled } from '@mui/material/styles'
import Typography from '@mui/material/Typography'
import { type ReactElement, type Ref, useEffect, useId, useRef } from 'react'
import { colors, RADIUS, unseen } from '@/config/theme'

const LAYOUTS = {
  fill: { gridAutoFlow: 'column', gridAutoColumns: '1fr' },
  wrap: { gridTemplateColumns: 'repeat(auto-fill, minmax(104px, 1fr))' },
  scroll: {
    gridAutoFlow: 'column',
    gridAutoColumns: 'max-content',
    overflowX: 'auto',
    scrollbarWidth: 'thin',
    m: -0.5,
    p: 0.5,
  },
}

const Choice = styled('label')(({ theme }) => ({
  position: 'relative',
  cursor: 'pointer',
  '& input': {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    margin: 0,
    opacity: 0,
    cursor: 'inherit',
  },
  '& span': {
    display: 'grid',
    placeItems: 'center',
    height: '100%',
    minHeight: 48,
    padding: '6px 14px',
    textAlign: 'center',
    overflowWrap: 'normal',
    backgroundColor: colors.card,
    border: `1px solid ${colors.fieldLine}`,
    borderRadius: RADIUS,
  },
  '& :checked + span': {
    color: theme.palette.primary.dark,
    backgroundColor: theme.palette.primary.light,
    borderColor: 'currentColor',
    boxShadow: 'inset 0 0 0 1px',
    fontWeight: 600,
  },
  '& :focus-visible + span': { outline: `2px solid ${colors.text}`, outlineOffset: 2 },
}))

interface Props {
  label: string
  hideLabel?: boolean
  options: { value: string; label: string }[]
  value: string | undefined
  onChange: (value: string) => void
  layout: keyof typeof LAYOUTS
  error?: string
  /** Reaches the first option, which a form focuses when the choice is at fault. */
  ref?: Ref<HTMLInputElement>
}

/** One of a few, as radio buttons that look like tiles. */
const Choices = ({ label, hideLabel, options, value, onChange, layout, error, ref }: Props): ReactElement => {
  const group = useId()
  const fieldset = useRef<HTMLFieldSetElement>(null)
  const isEmpty = options.length === 0
  useEffect(() => {
    // With no option to focus, nothing else would bring the error into view.
    if (isEmpty) {
      fieldset.current?.scrollIntoView({ block: 'center' })
    }
  }, [isEmpty])
  useEffect(() => {
    if (layout === 'scroll') {
      fieldset.current?.querySelector(':checked')?.scrollIntoView({ block: 'nearest', inline: 'nearest' })
    }
  }, [layout, value, options.length])
  return (
    <Box component="fieldset" ref={fieldset} sx={{ minWidth: 0, m: 0, p: 0, border: 0 }}>
      <Typography component="legend" variant="subtitle2" sx={hideLabel ? unseen : { mb: 0.75, p: 0 }}>
        {label}
      </Typography>
      <Box sx={{ display: 'grid', gap: 1, ...LAYOUTS[layout] }}>
        {options.map((option, index) => (
          <Choice key={option.value}>
            <input
              ref={index === 0 ? ref : undefined}
              type="radio"
              name={group}
              checked={option.value === value}
              onChange={() => onChange(option.value)}
            />
            <span>{option.label}</span>
          </Choice>
        ))}
      </Box>
      {error && (
        <FormHelperText role="alert" error sx={{ fontSize: '0.875rem', mt: 1 }}>
          {error}
        </FormHelperText>
      )}
    </Box>
  )
}

export default Choices
