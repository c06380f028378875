import type { ReactElement } from 'react'
import { Modal } from 'react-native'
import type { OverlayProps } from './Overlay'

/** Covers the page, keeps the focus inside, and closes on Escape. */
const Overlay = ({ label, onClose, children }: OverlayProps): ReactElement => (
  <Modal transparent aria-label={label} onRequestClose={onClose}>
    {children}
  </Modal>
)

export default Overlay
