import { LANGUAGES } from '@forecourt/rules'
import { z } from 'zod'
import { newBusinessSchema } from './businessChanges'
import { email, personName, requiredText } from './common'
import { route } from './route'
import { secretToken, sessionRoutes, sessionSchema } from './sessions'

export const newPassword = z.string().min(8).max(200)

const newMember = z.object({
  name: personName,
  email,
  password: newPassword,
  /** The member's own; the business's when absent. */
  language: z.enum(LANGUAGES).optional(),
})

export const signUpSchema = newMember.extend({ business: newBusinessSchema })
export const acceptInviteSchema = z.object({ code: requiredText(40), ...newMember.shape })
export const forgotSchema = z.object({ email })
export const resetSchema = z.object({ token: secretToken, password: newPassword })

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
  ...sessionRoutes,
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
