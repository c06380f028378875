import { clientOf, type TestMember } from './client'

/** Sends an enquiry to a member's storefront, and gives the visitor's side of its conversation. */
export const enquire = async ({ url, business }: TestMember, fields: object = {}) => {
  const path = `/public/${business.slug}/conversation`
  const { body } = await clientOf(url)
    .post(`/public/${business.slug}/contacts`, { name: 'Vera Visitor', phone: '2025550143', ...fields })
    .expect(201)
  const client = clientOf(url, body.conversation_token)
  return {
    token: body.conversation_token as string,
    read: () => client.get(path),
    write: (text: string, more: object = {}) => client.post(path, { body: text, ...more }),
    bodies: async (): Promise<string[]> =>
      (await client.get(path).expect(200)).body.items.map((message: any) => message.body),
  }
}

/** A list's first page. */
export const itemsAt = async (member: TestMember, path: string): Promise<any[]> =>
  (await member.get(path).expect(200)).body.items
