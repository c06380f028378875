import { type CustomerRole, LEAD_SOURCE_NAMES, LEAD_SOURCES, type LeadSource } from '@forecourt/contract'
import { fold, type Stage, wordsOf } from '@forecourt/rules'
import { headerReader } from '@/services/spreadsheets/headers'

/** As in "Nome completo do cliente", "Phone 1 - Value" and "Person - Name". */
const FILLER =
  /^(\d+|[sno]|n[or]|nro|num|number|numero|value|valor|full|completo|primary|main|principal|de|del|do|da|la|com|con|of|customer|client|cliente|contact|contato|contacto|lead|buyer|comprador|person|pessoa|persona)$/

const PHONE =
  '(tele)?phones?|tele?fon[eo]s?|fones?|tel|telf|tlf|tfno|mobile|cell?|cellphone|celular|movil|movel|telemovel|whats ?app|whats|zap'
const AREA_CODE = 'ddd|area code|(codigo|cod) area|lada'
const EMAIL = 'e ?mails?|mail|correos?( electronico)?|correio eletronico'

/** Which of someone's phones or addresses it is, and the words that join two of those. */
const WHICH =
  'home|work|business|office|other|car|personal|alternate|alternative|additional|second|secondary|day|evening|residencial|comercial|casa|trabalho|trabajo|oficina|particular|pessoal|alternativo|secundario|fixo|fijo|outros?|otros?|ou|or|e|y'

const CAR = '(car|vehicle|carro|veiculo|coche|vehiculo|auto)s?'
const PURCHASE = 'purchased?|bought|sale|sold|won|compra|comprad[oa]s?|venda|venta|vendid[oa]s?'
const DATE = 'date|data|fecha|due'
const PRICE = 'price|amount|preco|precio|importe'
const NEXT_STEP =
  'next (step|action|activity|task)|task|proxim[oa] (passo|paso|acao|accion|tarefa|tarea)|siguiente paso'
const FOLLOW_UP = '((next|proximo) )?(follow ?up|retorno|seguimiento)'

/** Other programs put the opportunity's own columns under such a word. */
const DEAL = '((deal|opportunity|negocio|oportunidade?) )?'

const anyOf = (words: string, around: string): string => `((${around}) )*(${words})( (${words}|${around}))*`

/** Each pattern is the whole header, since Outlook also has "Assistant's Phone" and "E-mail Display Name". */
export const customerHeaders = headerReader<CustomerRole>({
  filler: FILLER,
  patterns: {
    name: '(display )?name|nomes?|nombres?|nome e sobrenome|nombres? y apellidos?|first and last name|(nome )?razao social',
    first_name: '(first|given|fore) ?name|first|primeiro nome|nome proprio|primer nombre|nombre pila',
    middle_name: '(middle|additional) ?name|segundo nome|nome meio|segundo nombre',
    last_name: '(last|family|sur) ?name|last|sobrenomes?|ultimo nome|(primer |segundo )?apellidos?( paterno| materno)?',
    company: '(company|organi[sz]ation)( name)?|(nome |nombre )?(empresa|organizacao|organizacion|compania)',
    email: anyOf(EMAIL, `${WHICH}|address|endereco|direccion`),
    note: 'notes?|comments?|remarks|notas?|anotacoes|obs|observacao|observacoes|observaciones|comentarios?',
    area_code: anyOf(AREA_CODE, WHICH),
    country_code: 'ddi|(country|dial|calling) code|(codigo|cod) pais',
    phone: `${anyOf(PHONE, `${WHICH}|${AREA_CODE}`)}|particular|(phone|telefon[eo]|fone|tel) fax`,
    seller: `${DEAL}(seller|sales ?(man|rep)?|owner|assigned( to)?|assignee|vendedora?|responsavel|responsable|consultora?|asesora?|proprietario|propietario)( name)?`,
    stage: `${DEAL}((pipeline|funnel) )?(stage|status|etapa|fase|estagio|situacao)( (funil|embudo))?`,
    lost_reason: `${DEAL}((lost|loss) reason|reason lost|motivo (perda|perdida))`,
    source: `${DEAL}((original )?source|origin|origem|origen|fonte|fuente|canal|midia)`,
    interest: `${CAR}( (interest|interesse|interes|wanted))?|interested in|interest|interesse|interes`,
    next_step_date: `${FOLLOW_UP}|(${NEXT_STEP}|${FOLLOW_UP}) (${DATE}|at|on)( date)?|(${DATE}) (${NEXT_STEP}|${FOLLOW_UP})|due date`,
    next_step: `(${NEXT_STEP})|(${NEXT_STEP}|${FOLLOW_UP}) note`,
    // The filler takes "do" and "contact" out of "Do not contact".
    do_not_contact:
      'not( (call|phone|e ?mail))?|don ?t( call)?|dnc|opt(ed)? ?out|unsubscribed?|nao (contac?tar|ligar|perturbe)|(no )?(contactar|llamar)|descadastrado',
    car_bought: `${CAR} (${PURCHASE})|(${PURCHASE}) ${CAR}|bought|purchased?`,
    purchase_date: `(${PURCHASE}) (${DATE}|on|at|em|el)|(${DATE}) (${PURCHASE})`,
    purchase_price: `(${PURCHASE}) (${PRICE}|for)|(${PRICE}) (${PURCHASE}|paid|pago|pagado)|compra|venda|venta|pago`,
  },
})

const plain = (text: string): string => wordsOf(text).join(' ')

/** Headers that mean a purchase only in a file that has other columns about one. */
const BARE_HEADERS: [CustomerRole, RegExp][] = [
  ['car_bought', new RegExp(`^${CAR}$`)],
  ['purchase_date', new RegExp(`^(${DATE})$`)],
  ['purchase_price', new RegExp(`^(${PRICE}|valor)$`)],
]

/** The part of a purchase that a header such as "Car", "Date" or "Price" can stand over. */
export const purchaseRoleOf = (header: string): CustomerRole | undefined =>
  BARE_HEADERS.find(([, pattern]) => pattern.test(plain(header)))?.[0]

/** Whether a header has a word for "name" in it, whatever else it says. */
export const mentionsName = (header: string): boolean => /\b(name|nome|nombre)\b/.test(plain(header))

/**
 * Whether a cell under "Do not contact" marks the customer. Anything but a plain no does, such as a date or a reason.
 */
export const marksNoContact = (cell: string): boolean =>
  !/^(no?|nao|false|falso|f|0|)$/.test(plain(cell)) || /[✓✔]/.test(cell)

/** A row's place in the funnel; `none` is outside it. */
export type RowStage = Stage | 'none'

const STAGE_WORDS: [RowStage, RegExp][] = [
  ['new', /^(new( lead)?|nov[oa]|nuev[oa])$/],
  [
    'contacted',
    /^(contacted|contact made|contac?tad[oa]|qualified|[cq]u?alificad[oa]|open|abert[oa]|abiert[oa]|working|in progress|em (atendimento|andamento)|en (curso|proceso))$/,
  ],
  ['proposal', /^(proposal|quoted?|proposta|propuesta|presupuesto)( (made|sent|enviad[oa]))?$/],
  ['negotiating', /^((in|em|en) )?(negotiat(ing|ions?)( started)?|negocia(ndo|cao|cion))$/],
  ['won', /^((closed|fechado|cerrado) )?(won|sold|bought|purchased|ganh[oa]|ganad[oa]|vendid[oa]|comprou|compro)$/],
  ['lost', /^((closed|fechado|cerrado) )?(lost|dead|perdid[oa])$/],
  ['none', /^((past )?customer|cliente( (antigo|anterior))?)$/],
]

/** The stage that a cell names, in our words or in those of another program. */
export const stageNamed = (cell: string): RowStage | undefined =>
  STAGE_WORDS.find(([, pattern]) => pattern.test(plain(cell)))?.[0]

/** The source that a cell names. Never `partner`, since such a lead belongs to a partnership. */
export const sourceNamed = (cell: string): LeadSource | undefined =>
  LEAD_SOURCES.filter((source) => source !== 'partner').find((source) =>
    [source, ...Object.values(LEAD_SOURCE_NAMES[source])].map(fold).includes(fold(cell)),
  )
