import type { Page } from '@forecourt/contract'

/**
 * A page of a cached list. A refresh skips pages far from view and marks them `outdated`; scrolling to one reads it.
 */
export type HeldPage<Item = { id: string }> = Page<Item> & { outdated?: true }

/** Whether a page has any of these rows. */
export const holdsAny = ({ items }: HeldPage, ids: string[]): boolean => items.some(({ id }) => ids.includes(id))

/** Whether a refresh reads a page: the first, those in view, and their neighbours. */
export const isNearView = (pages: HeldPage[], place: number, inView: string[]): boolean =>
  place === 0 || pages.slice(place - 1, place + 2).some((page) => holdsAny(page, inView))

/** A list's rows. One that moved between two reads is on two pages, and shows once, where it was last seen. */
export const rowsOf = <Item extends { id: string }>(pages: HeldPage<Item>[]): Item[] => {
  const fresh = new Set(pages.flatMap(({ items, outdated }) => (outdated ? [] : items.map(({ id }) => id))))
  const rows = pages.flatMap(({ items, outdated }) => (outdated ? items.filter(({ id }) => !fresh.has(id)) : items))
  return [...new Map(rows.map((row) => [row.id, row])).values()]
}
