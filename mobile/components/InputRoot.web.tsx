// A browser needs no root for gestures or the keyboard, which keeps both libraries out of the first script.
export { Fragment as default } from 'react'
