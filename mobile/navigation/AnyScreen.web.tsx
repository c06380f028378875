import type { ReactElement, ReactNode } from 'react'
import { Stack, Text } from '@/components/kit'
import { useScripts } from './web/scripts'

/** The kit's `Screen` once the members' script has brought it, and a bare page until then. */
const AnyScreen = ({ title, children }: { title: string; children: ReactNode }): ReactElement => {
  const members = useScripts((scripts) => scripts.members)
  return members ? (
    <members.Screen title={title}>{children}</members.Screen>
  ) : (
    <Stack padding="lg" style={{ flex: 1, justifyContent: 'center' }}>
      <Text role="heading" aria-level={1} center>
        {title}
      </Text>
      {children}
    </Stack>
  )
}

export default AnyScreen
