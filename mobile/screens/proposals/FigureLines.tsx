import type { OfferLine } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Card, Row, Stack, Text } from '@/components/kit'

/** Some of an offer's figures, one to a line. */
const FigureLines = ({ lines }: { lines: OfferLine[] }): ReactElement => (
  <Card>
    <Stack gap="sm">
      {lines.map(({ label, value, isMain, isSum }, place) => {
        const variant = isMain || isSum ? 'strong' : 'body'
        return (
          <Row key={place} gap="md">
            <Text flex variant={variant} color={isMain || isSum ? 'text' : 'muted'}>
              {label}
            </Text>
            <Text variant={isMain ? 'title' : variant} color={isMain ? 'accentText' : 'text'}>
              {value}
            </Text>
          </Row>
        )
      })}
    </Stack>
  </Card>
)

export default FigureLines
