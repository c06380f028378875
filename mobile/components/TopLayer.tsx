import type { ReactNode } from 'react'

/** On a phone, what is drawn last is on top already. */
const TopLayer = ({ children }: { children: ReactNode }): ReactNode => children

export default TopLayer
