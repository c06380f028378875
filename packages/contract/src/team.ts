import { LANGUAGES } from '@forecourt/rules'
import { z } from 'zod'
import { email, id, instant, localDate, page, pageQuery, personName } from './common'
import { route } from './route'

export const ROLES = ['owner', 'seller'] as const
export type Role = (typeof ROLES)[number]

/** `until` is the last day away. */
export const awaySchema = z.object({ until: localDate, covered_by_id: id })
export type Away = z.output<typeof awaySchema>

export const memberSchema = z.object({
  id,
  business_id: id,
  user_id: id,
  role: z.enum(ROLES),
  see_all: z.boolean(),
  name: z.string(),
  email: z.string(),
  /** The language of this member's mail, and of the app when they sign in on a device. */
  language: z.enum(LANGUAGES),
  morning_email: z.boolean(),
  /** Whether a new enquiry is mailed to them at once. */
  enquiry_email: z.boolean(),
  /** False for a seller whom new leads given in turn pass by. */
  in_rotation: z.boolean(),
  away: awaySchema.nullable(),
  /** The absent colleagues whose leads this member sees and is reminded of meanwhile. */
  covering_ids: z.array(id),
})
export type Member = z.output<typeof memberSchema>

export const profileChangeSchema = z
  .object({ name: personName, language: z.enum(LANGUAGES), morning_email: z.boolean(), enquiry_email: z.boolean() })
  .partial()

export const newInviteSchema = z.object({ email, role: z.enum(ROLES) })
export const inviteSchema = newInviteSchema.extend({ id, code: z.string(), expires_at: instant })
export type Invite = z.output<typeof inviteSchema>

export const teamApi = {
  list: route({
    method: 'get',
    path: '/members',
    summary: 'The team',
    access: 'member',
    query: pageQuery,
    response: page(memberSchema),
  }),
  me: route({ method: 'get', path: '/me', summary: 'The caller', access: 'member', response: memberSchema }),
  changeMe: route({
    method: 'patch',
    path: '/me',
    summary: "Change one's own name and mail settings",
    access: 'member',
    body: profileChangeSchema,
    response: memberSchema,
  }),
  change: route({
    method: 'patch',
    path: '/members/{id}',
    summary: "Set a member's role, see-all, place in the rotation or absence",
    access: 'owner',
    body: memberSchema.pick({ role: true, see_all: true, in_rotation: true, away: true }).partial(),
    response: memberSchema,
  }),
  remove: route({
    method: 'delete',
    path: '/members/{id}',
    summary: 'Remove a member; their leads go to the successor',
    access: 'owner',
    query: z.object({ successor_id: id.optional() }),
  }),
  invite: route({
    method: 'post',
    path: '/invites',
    summary: 'Invite by e-mail',
    access: 'owner',
    body: newInviteSchema,
    response: inviteSchema,
    creates: true,
  }),
  invites: route({
    method: 'get',
    path: '/invites',
    summary: 'Invites not yet accepted',
    access: 'owner',
    query: pageQuery,
    response: page(inviteSchema),
  }),
  withdrawInvite: route({ method: 'delete', path: '/invites/{id}', summary: 'Withdraw an invite', access: 'owner' }),
}
