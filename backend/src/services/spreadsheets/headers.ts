import { wordsOf } from '@forecourt/rules'

/** A longer cell is a sentence, and no header. */
const LONGEST_HEADER = 80

/** Where "firstName" and "phone1" part into words. */
const INNER_BOUNDARY = /(?<=\p{Ll})(?=\p{Lu})|(?<=\p{L})(?=\d)/gu

/** What a program puts before the headers of one kind of record: "Prospect - ", "Prospect: ", "prospect.". */
const PREFIX = /^.+?(?: - |: ?|\.|_| > )(?=\p{L})/u

/** How the headers of one kind of file are read. */
export interface Vocabulary<Role extends string> {
  /** Words that do not change what a header means. */
  filler: RegExp
  /** Each role's headers, as a pattern over the folded words that are no filler. The first that fits them all wins. */
  patterns: Partial<Record<Role, string>>
}

export interface HeaderReader<Role> {
  roleOf: (header: string) => Role | 'ignore'
  /** Whether a header is all filler, and so could stand over anything: "Cliente", "Number". */
  isVague: (header: string) => boolean
}

/** Reads headers by a vocabulary. */
export const headerReader = <Role extends string>({ filler, patterns }: Vocabulary<Role>): HeaderReader<Role> => {
  const roles = Object.entries(patterns).map(([role, pattern]) => ({
    role: role as Role,
    pattern: new RegExp(`^(${pattern})$`),
  }))
  const meaningOf = (header: string): string =>
    wordsOf(header.replace(INNER_BOUNDARY, ' '))
      .filter((word) => !filler.test(word))
      .join(' ')
  return {
    roleOf: (header) => {
      const meaning = header.length > LONGEST_HEADER ? '' : meaningOf(header)
      return roles.find(({ pattern }) => pattern.test(meaning))?.role ?? 'ignore'
    },
    isVague: (header) => header !== '' && header.length <= LONGEST_HEADER && meaningOf(header) === '',
  }
}

/** The headers as they are, and then without each prefix that several of them share. */
export const readingsOf = (headers: string[]): string[][] => {
  const prefixes = headers.flatMap((header) => PREFIX.exec(header.slice(0, LONGEST_HEADER))?.[0] ?? [])
  const shared = new Set(prefixes.filter((prefix, place) => prefixes.indexOf(prefix) < place))
  const without = (prefix: string): string[] =>
    headers.map((header) => (header.startsWith(prefix) ? header.slice(prefix.length) : header))
  return [headers, ...[...shared].map(without)]
}
