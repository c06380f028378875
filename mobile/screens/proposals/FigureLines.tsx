import type { ReactElement } from 'react'
import { Row, Stack, Text } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { linesOf, type Offer } from './offerText'

/** An offer's figures, one to a line. */
const FigureLines = ({ figures }: { figures: Offer }): ReactElement => (
  <Stack gap="sm">
    {linesOf(figures, useFormat()).map(({ label, value, main }) => (
      <Row key={label} gap="md">
        <Text flex variant={main ? 'strong' : 'body'} color={main ? 'text' : 'muted'}>
          {label}
        </Text>
        <Text variant={main ? 'title' : 'body'} color={main ? 'accentText' : 'text'}>
          {value}
        </Text>
      </Row>
    ))}
  </Stack>
)

export default FigureLines
