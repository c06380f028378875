import type { Page } from '@playwright/test'

/** A button by its whole name, in a page or a part of one. */
export const button = (within: Pick<Page, 'getByRole'>, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true })
