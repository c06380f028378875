import { LANGUAGES } from '@forecourt/rules'
import { z } from 'zod'
import { businessSchema, newBusinessSchema } from './business'
import { email, personName, requiredText } from './common'
import { route } from './route'
import { memberSchema } from './team'

export const newPassword = z.string().min(8).max(200)
const token = z.string().min(1).max(500)

const newMember = z.object({
  name: personName,
  email,
  password: newPassword,
  /** The member's own; the business's when absent. */
  language: z.enum(LANGUAGES).optional(),
})

export const signUpSchema = newMember.extend({ business: newBusinessSchema })
export const signInSchema = z.object({ email, password: z.string().min(1).max(200) })
export const acceptInviteSchema = z.object({ code: requiredText(40), ...newMember.shape })
export const forgotSchema = z.object({ email })
export const resetSchema = z.object({ token, password: newPassword })

export const sessionSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  member: memberSchema,
  business: businessSchema,
})
export type Session = z.output<typeof sessionSchema>

const refreshBody = z.object({ refresh_token: token })

export const authApi = {
  signUp: route({
    method: 'post',
    path: '/auth/signup',
    summary: 'Create a business and its owner',
    access: 'public',
    body: signUpSchema,
    response: sessionSchema,
    creates: true,
  }),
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
  forgot: route({
    method: 'post',
    path: '/auth/forgot',
    summary: 'Mail a link to /app/reset?token=',
    access: 'public',
    body: forgotSchema,
  }),
  reset: route({
    method: 'post',
    path: '/auth/reset',
    summary: 'Set a new password and sign in',
    access: 'public',
    body: resetSchema,
    response: sessionSchema,
  }),
  acceptInvite: route({
    method: 'post',
    path: '/invites/accept',
    summary: 'Join a team',
    access: 'public',
    body: acceptInviteSchema,
    response: sessionSchema,
    creates: true,
  }),
}
