import { API, type Route } from '@forecourt/contract'
import type { QueryKey } from '@tanstack/react-query'
import type { Answer, Input } from './api'
import { queryClient } from './queryClient'

export { KEPT_FOR, queryClient } from './queryClient'

/** One of the contract's groups of routes, such as `leadApi`. */
export type Area = Record<string, Route>

const areaNames = new Map<Area | Route, string>(
  Object.entries(API).flatMap(([name, area]) => [area, ...Object.values(area)].map((part) => [part, name] as const)),
)

/** Where a route's answer is cached: under its area, so that one change refreshes all that may show it. */
export const keyOf = <R extends Route>(route: R, input?: Input<R>, shape: 'one' | 'pages' = 'one'): QueryKey => [
  areaNames.get(route),
  route.path,
  shape,
  input ?? {},
]

/** Marks areas as changed (a route stands for its area), and resolves once what is on screen has been read again. */
export const refresh = async (...areas: (Area | Route)[]): Promise<void> => {
  const names = new Set<unknown>(areas.map((area) => areaNames.get(area)))
  await queryClient.invalidateQueries({ predicate: ({ queryKey }) => names.has(queryKey[0]) })
}

/** Changes what `useRead` holds for a route, ahead of the server's answer. */
export const setCached = <R extends Route>(
  route: R,
  input: Input<R>,
  change: (held: Answer<R> | undefined) => Answer<R> | undefined,
): void => {
  queryClient.setQueryData<Answer<R> | undefined, QueryKey, Answer<R> | undefined>(keyOf(route, input), change)
}

/** Drops every cached answer that mentions one of these ids. Those on a screen are read again. */
export const forget = (...ids: string[]): Promise<void> =>
  queryClient.resetQueries({
    predicate: ({ queryKey, state }) => {
      const text = JSON.stringify([queryKey, state.data])
      return ids.some((id) => text.includes(id))
    },
  })
