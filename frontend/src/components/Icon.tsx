import type { ReactElement } from 'react'

const PATHS = {
  back: 'M15 5l-7 7 7 7',
  next: 'M9 5l7 7-7 7',
  search: 'M11 4a7 7 0 1 0 0 14 7 7 0 0 0 0-14zM16 16l5 5',
  phone: 'M5 4h4l2 5-2.5 1.5a11 11 0 0 0 5 5L15 13l5 2v4a1 1 0 0 1-1 1A16 16 0 0 1 4 5a1 1 0 0 1 1-1z',
  chat: 'M5 4h14a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2H9l-6 4V6a2 2 0 0 1 2-2zM8 9h8M8 12.5h5',
  calendar: 'M6 5h12a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 10h16M8 3v4M16 3v4',
  tag: 'M3 4h9l9 9-8 8-10-9zM8 8.5v.01',
  place: 'M12 21s7-6 7-11a7 7 0 0 0-14 0c0 5 7 11 7 11zM12 7.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5z',
  car: 'M3 17v-5l2.5-6h13l2.5 6v5zM3 12h18M5.5 17v2M18.5 17v2M7 14.5h.01M17 14.5h.01',
  camera: 'M3 8h4l2-3h6l2 3h4v11H3zM12 10a3 3 0 1 0 0 6 3 3 0 0 0 0-6z',
  check: 'M5 12.5l5 5 9-11',
  close: 'M6 6l12 12M18 6L6 18',
  retry: 'M20 5v5h-5M19.5 10a8 8 0 1 0 0 5',
  send: 'M21 3L10 14M21 3l-7 18-4-7-7-4z',
}

export type IconName = keyof typeof PATHS

/** A line drawing in the colour of the text around it. */
const Icon = ({ name, size = 20 }: { name: IconName; size?: number }): ReactElement => (
  <svg
    aria-hidden
    viewBox="0 0 24 24"
    width={size}
    height={size}
    fill="none"
    stroke="currentColor"
    strokeWidth={1.8}
    strokeLinecap="round"
    strokeLinejoin="round"
    style={{ flex: 'none' }}
  >
    <path d={PATHS[name]} />
  </svg>
)

export default Icon
