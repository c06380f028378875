import { createContext } from 'react'

/** The room that a list must leave at its end, for the home bar or the floating button. */
export const BottomRoom = createContext(0)
