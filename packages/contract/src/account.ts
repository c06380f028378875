import { z } from 'zod'
import { newPassword } from './auth'
import { email } from './common'
import { route } from './route'
import { signInSchema } from './sessions'
import { memberSchema } from './team'

const withPassword = z.object({ current_password: signInSchema.shape.password })

export const passwordChangeSchema = withPassword.extend({
  new_password: newPassword,
  /** The sign-in that this token belongs to goes on; every other ends. */
  keep_refresh_token: z.string().max(500).optional(),
})
export const emailChangeSchema = withPassword.extend({ email })
export const accountRemovalSchema = withPassword.extend({
  /** Must be true from a business's last owner, and from nobody else. */
  delete_business: z.boolean().optional(),
})

export const accountApi = {
  changePassword: route({
    method: 'put',
    path: '/me/password',
    summary: "Change one's own password, which ends every access token",
    access: 'member',
    body: passwordChangeSchema,
  }),
  changeEmail: route({
    method: 'put',
    path: '/me/email',
    summary: 'Change the e-mail that one signs in with',
    access: 'member',
    body: emailChangeSchema,
    response: memberSchema,
  }),
  remove: route({
    method: 'post',
    path: '/me/deletion',
    summary: "Delete one's own account; a last owner deletes the business with it",
    access: 'member',
    body: accountRemovalSchema,
  }),
}
