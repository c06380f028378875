import type { TestMember } from './client'

/** Uploads a file to the import. */
export const importFile = (member: TestMember, content: string | Buffer, query = '', name = 'customers.csv') =>
  member.post(`/leads/import?${query}`).attach('file', Buffer.from(content), name)

/** A file of made-up customers, each with a US phone of their own. */
export const manyCustomers = (count: number) =>
  `Name,Phone\n${Array.from({ length: count }, (_, at) => `Customer ${at},${2_022_000_000 + at}\n`).join('')}`
