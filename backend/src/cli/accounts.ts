import { email, newPassword } from '@forecourt/contract'
import type { Plan } from '@forecourt/rules'
import { SetupError } from '@/config/env.config'
import * as BusinessService from '@/services/accounts/BusinessService'
import * as PasswordService from '@/services/accounts/PasswordService'
import { AppError } from '@/utils/AppError'
import { newToken } from '@/utils/secrets'
import { withPreparedStore } from './withStore'

/** `forecourt plan`. */
export const setPlan = (slug: string, plan: Plan): Promise<void> =>
  withPreparedStore(async () => {
    const business = await BusinessService.bySlug(slug).catch((error: unknown) => {
      throw error instanceof AppError ? new SetupError(`No business has the storefront address "${slug}".`) : error
    })
    await BusinessService.update(business._id, { plan })
    console.log(`${business.slug} is on the ${plan} plan.`)
  })

/** `forecourt password`. */
export const setPassword = (address: string, chosen?: string): Promise<void> =>
  withPreparedStore(async () => {
    const member = await PasswordService.memberByEmail(email.safeParse(address).data ?? '')
    if (!member) {
      throw new SetupError(`No user has the e-mail "${address}".`)
    }
    const password = newPassword.safeParse(chosen ?? newToken().slice(0, 16))
    if (!password.success) {
      throw new SetupError(`A password has ${newPassword.minLength} to ${newPassword.maxLength} characters.`)
    }
    await PasswordService.replace(member, password.data)
    console.log(
      `${member.email} is signed out everywhere, and has a new password${chosen ? '.' : `: ${password.data}`}`,
    )
  })
