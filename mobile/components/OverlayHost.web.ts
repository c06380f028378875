// In a browser, sheets are drawn by Modal, which needs no host.
export { Fragment as default } from 'react'
