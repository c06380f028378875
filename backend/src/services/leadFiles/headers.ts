import type { ColumnRole } from '@forecourt/contract'
import { saysMobile, wordsOf } from '@forecourt/rules'

/** Words that do not change what a header means: "Nome completo do cliente", "Phone 1 - Value". */
const FILLER =
  /^(\d+|[sno]|n[or]|nro|num|number|numero|value|valor|full|completo|primary|main|principal|de|del|do|da|com|con|of|ddd|customer|client|cliente|contact|contato|contacto|lead|buyer|comprador)$/

const PHONE =
  '(tele)?phones?|tele?fon[eo]s?|fones?|tel|telf|tlf|tfno|mobile|cell?|cellphone|celular|movil|movel|telemovel|whats ?app|whats|zap'
const PHONE_KIND =
  'home|work|business|office|other|car|alternate|secondary|day|evening|residencial|comercial|casa|trabalho|trabajo|oficina|particular|fixo|fijo|outros?|otros?|ou|or|e|y'

/** Each is the whole header, since Outlook also has "Assistant's Phone" and "E-mail Display Name". */
const HEADERS = Object.entries({
  name: '(display )?name|nomes?|nombres?|nome e sobrenome|nombres? y apellidos?|first and last name|razao social|nome razao social',
  first_name: '(first|given|fore) ?name|first|primeiro nome|nome proprio|primer nombre|nombre pila',
  middle_name: '(middle|additional) ?name|segundo nome|nome meio|segundo nombre',
  last_name: '(last|family|sur) ?name|last|sobrenomes?|ultimo nome|(primer |segundo )?apellidos?( paterno| materno)?',
  company: '(company|organi[sz]ation)( name)?|(nome |nombre )?(empresa|organizacao|organizacion|compania)',
  email: '(endereco |direccion )?(e ?mail|mail|correo( electronico)?|correio eletronico)( address)?',
  note: 'notes?|comments?|remarks|notas?|anotacoes|obs|observacao|observacoes|observaciones|comentarios?',
  phone: `((${PHONE_KIND}) )*(${PHONE})( (${PHONE}|${PHONE_KIND}))*|particular|(phone|telefon[eo]|fone|tel) fax`,
}).map(([role, pattern]) => ({ role: role as ColumnRole, pattern: new RegExp(`^(${pattern})$`) }))

/** A longer cell is a sentence, and no header. */
const LONGEST_HEADER = 80

const meaningOf = (header: string): string =>
  wordsOf(header.replace(/(?<=\p{Ll})(?=\p{Lu})|(?<=\p{L})(?=\d)/gu, ' '))
    .filter((word) => !FILLER.test(word))
    .join(' ')

/** What a header says that its column holds, in any of our languages. */
export const roleOfHeader = (header: string): ColumnRole => {
  const meaning = header.length > LONGEST_HEADER ? '' : meaningOf(header)
  const role = HEADERS.find(({ pattern }) => pattern.test(meaning))?.role ?? 'ignore'
  return role === 'phone' && saysMobile(meaning.replace('whats app', 'whatsapp')) ? 'mobile' : role
}

/** Whether a header could be over a name or a phone: "Cliente", "Contato", "Number". */
export const isVague = (header: string): boolean => header !== '' && meaningOf(header) === ''

/** Where Google Contacts says what kind of phone a column holds: "Phone 1 - Label" for "Phone 1 - Value". -1 when nowhere. */
export const labelColumnOf = (header: string, headers: string[]): number => {
  const stem = /^(.+ - )value$/i.exec(header)?.[1]
  return stem ? headers.findIndex((other) => other.startsWith(stem) && /- (label|type)$/i.test(other)) : -1
}

/** Whether a row's cells are, beyond doubt, headers. */
export const areHeaders = (cells: string[]): boolean =>
  new Set(
    cells
      .map((cell) => (isVague(cell) && /\p{L}{4}/u.test(cell) ? 'vague' : roleOfHeader(cell)))
      .filter((role) => role !== 'ignore'),
  ).size >= 2 && !cells.some((cell) => /@|\d{4}/.test(cell))
