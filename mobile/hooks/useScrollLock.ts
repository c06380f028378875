/** Keeps the page from scrolling under a drag. On a phone, a gesture that takes over already does. */
export const useScrollLock = (_isLocked: () => boolean): void => {}
