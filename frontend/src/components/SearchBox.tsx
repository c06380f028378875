import { styled } from '@mui/material/styles'
import { type ReactElement, useEffect, useRef } from 'react'
import { colors, LIFT, RADIUS } from '@/config/theme'
import { useSite } from '@/context/site'
import pages from '@/lang/pages'
import Icon from './Icon'

export const SEARCH_FORM = 'search'

const PAUSE_MS = 300
const LONGEST_SEARCH = 100

const Form = styled('form')({
  display: 'flex',
  alignItems: 'center',
  gap: 10,
  maxWidth: 560,
  paddingInline: 16,
  color: colors.muted,
  backgroundColor: colors.card,
  borderRadius: RADIUS,
  boxShadow: LIFT,
  '&:focus-within': { outline: `2px solid ${colors.text}` },
  '& input': {
    flex: 1,
    minWidth: 0,
    height: 55,
    border: 0,
    outline: 0,
    font: 'inherit',
    color: colors.text,
    background: 'none',
    '&::placeholder': { color: colors.muted },
  },
})

/** Searches as the visitor types. It is a plain form, so it also works before the script has loaded. */
const SearchBox = ({ q, onSearch }: { q: string; onSearch: (q: string) => void }): ReactElement => {
  const { t } = useSite()
  const input = useRef<HTMLInputElement>(null)
  const pause = useRef(0)

  useEffect(() => () => clearTimeout(pause.current), [])
  useEffect(() => {
    if (input.current && input.current !== document.activeElement) {
      input.current.value = q
    }
  }, [q])

  const searchAfter = (milliseconds: number): void => {
    clearTimeout(pause.current)
    pause.current = window.setTimeout(() => onSearch(input.current?.value.trim() ?? ''), milliseconds)
  }

  return (
    <Form
      id={SEARCH_FORM}
      role="search"
      onSubmit={(event) => {
        event.preventDefault()
        searchAfter(0)
        input.current?.blur()
      }}
    >
      <Icon name="search" />
      <input
        ref={input}
        type="search"
        name="q"
        defaultValue={q}
        maxLength={LONGEST_SEARCH}
        autoComplete="off"
        aria-label={t(pages.search)}
        placeholder={t(pages.search)}
        onChange={() => searchAfter(PAUSE_MS)}
      />
    </Form>
  )
}

export default SearchBox
