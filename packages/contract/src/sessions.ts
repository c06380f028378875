import { z } from 'zod'
import { businessSchema } from './business'
import { email } from './common'
import { route } from './route'
import { memberSchema } from './team'

export const secretToken = z.string().min(1).max(500)

export const signInSchema = z.object({ email, password: z.string().min(1).max(200) })

export const sessionSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  member: memberSchema,
  business: businessSchema,
})
export type Session = z.output<typeof sessionSchema>

const refreshBody = z.object({ refresh_token: secretToken })

/** The part of `authApi` that the app's Sign in needs, so that it loads without the rest. */
export const sessionRoutes = {
  signIn: route({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: signInSchema,
    response: sessionSchema,
  }),
  refresh: route({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    access: 'public',
    body: refreshBody,
    response: sessionSchema,
  }),
  signOut: route({
    method: 'post',
    path: '/auth/logout',
    summary: 'End a sign-in',
    access: 'public',
    body: refreshBody,
  }),
}
