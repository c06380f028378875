import iconv from 'iconv-lite'
import { plainPhoto, type TestMember } from './support/client'
import { importFile, manyCustomers } from './support/leadFiles'
import { useServer } from './support/server'

const server = useServer()
let owner: TestMember
beforeAll(async () => {
  owner = await server.signUp()
})

const preview = async (content: string | Buffer, query = '') => {
  const {
    preview: { sample },
    skipped,
  } = (await importFile(owner, content, `dry_run=true&${query}`).expect(200)).body
  return {
    read: sample.map(({ row, name, phone, email }: any) => [row, name, phone, email].filter(Boolean).join(' | ')),
    skipped: skipped.map(({ row, reason }: any) => `${row}: ${reason}`),
  }
}
const refusal = async (content: string | Buffer, name?: string) =>
  (await importFile(owner, content, '', name).expect(422)).body.error.message

describe.each([
  ['utf8', false],
  ['utf8', true],
  ['utf16le', true],
  ['utf16be', true],
  ['utf16le', false],
  ['win1252', false],
])('a name in %s (byte order mark: %s)', (encoding, addBOM) => {
  it.each(['Conceição', 'CONCEIÇÃO', 'Iñigo Muñoz', 'D’Ávila', 'Inês', 'Zoë'])('%s stays itself', async (name) => {
    expect((await preview(iconv.encode(`name,phone\r\n${name},2025550143\r\n`, encoding, { addBOM }))).read).toEqual([
      `2 | ${name} | +12025550143`,
    ])
  })
})

it.each(['utf8', 'win1252'])('keeps accents in %s, when the first accent is far down the file', async (encoding) => {
  const { skipped } = await preview(
    iconv.encode(`Name,Phone\n${`Ana,2025550143,${'x'.repeat(1000)}\n`.repeat(400)}Ana,não tem\n`, encoding),
  )
  expect(skipped).toEqual(['402: "não tem" is not a valid phone number'])
})

const GOOGLE =
  'First Name,Middle Name,Last Name,Phonetic First Name,Organization Name,Notes,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value'
const OUTLOOK =
  "Title,First Name,Middle Name,Last Name,Company,Assistant's Name,Assistant's Phone,Business Fax,Home Phone,Mobile Phone,E-mail Address,E-mail Display Name"

it('reads Google Contacts: names joined, the mobile by its label, rows counted as a spreadsheet does', async () => {
  expect(
    await preview(
      [
        GOOGLE,
        'Mia,K,Example,Meea,,"Two\nlines",Work,mia@example.test ::: m@example.test,Home,+1 202 555 0111,Mobile,+1 202 555 0112 ::: +1 202 555 0113',
        ',,,,Example Couriers,,,,Work Fax,+1 202 555 0199,Work,+1 202 555 0114',
        'Tom,,Sample,,,,,,Home Fax,+1 202 555 0198,,',
      ].join('\n'),
    ),
  ).toEqual({
    read: ['2 | Mia K Example | +12025550112 | mia@example.test', '3 | Example Couriers | +12025550114'],
    skipped: ['4: Only a fax number, and no phone'],
  })
})

it("reads Outlook: the mobile before the home phone, and never the fax or the assistant's", async () => {
  expect(
    await preview(
      [
        OUTLOOK,
        'Ms,Ida,,Example,Acme,Pat,2025550190,2025550199,2025550111,2025550112,IDA@example.test,Ida (work)',
        ',Joe,,Sample,,,,,2025550113,555-01,,',
        ',Kim,,Sample,,Pat,2025550190,2025550199,,,kim@example.test,',
        ',Lee,,Sample,,,,,,+47 41 555 0109,,',
      ].join('\r\n'),
    ),
  ).toEqual({
    read: [
      '2 | Ida Example | +12025550112 | ida@example.test',
      '3 | Joe Sample | +12025550113',
      '4 | Kim Sample | kim@example.test',
    ],
    skipped: ['5: "+47 41 555 0109" is not a valid phone number'],
  })
})

it.each([
  ['tabs', 'Name\tPhone\nAna Silva\t2025550143', 2],
  ['bars, and old Mac line ends', 'phone|name\r2025550143|Ana Silva\r', 2],
  ['spaces around quotes', '"Name", "Phone"\n "Ana Silva", "2025550143"', 2],
  ['a sep= line, which Excel hides', 'sep=;\r\nName;Phone\r\nAna Silva;2025550143\r\n', 2],
  [
    'titles and empty rows',
    'Customers, March, 2027;\nCall us:;202 555 0100\n\n;\nName;Phone\n\n;\nAna Silva;2025550143\n;\n',
    8,
  ],
  ['a title over three columns', 'Customers\nName;Phone;City\nAna Silva;2025550143;Exampleton, North\n', 3],
  ['a title over two columns', 'Customers\r\nName;Phone\r\nAna Silva;2025550143\r\n', 3],
  ['tabs around an empty cell', 'Name\tEmail\tPhone\r\nAna Silva\t\t2025550143\r\n', 2],
  ['a sep= line in quotes, and tabs', '"sep=\t"\nName\tPhone\tCity\nAna Silva\t2025550143\tExampleton\n', 2],
  ['decimal commas between semicolons', 'Name;Phone;Budget;Rate\nAna Silva;2025550143;1.400,50;1,5\n\n', 2],
  ['an empty first column', ',Name,Phone\n,Ana Silva,2025550143,,', 2],
  [
    'Portuguese',
    'Código;Nome completo do cliente;Telefone fixo;Celular/WhatsApp\n7;Ana Silva;2025550111;2025550143',
    2,
  ],
  ['Portuguese in parts', 'NOME;SOBRENOME;Nº de telefone\nAna;Silva;2025550143', 2],
  ['Spanish in parts', 'Apellidos;Nombre;Teléfono del trabajo;Teléfono móvil\nSilva;Ana;2025550111;2025550143', 2],
  [
    'a whole name beside its parts',
    'Name,Given Name,Family Name,Phone 1 - Type,Phone 1 - Value\nAna Silva,Ana,Silva,Mobile,2025550143',
    2,
  ],
  ["a database's headers", 'id,firstName,last_name,phone_number1\n1,Ana,Silva,2025550143', 2],
  ['numbered phones out of order', 'Name,Phone 2,Phone 1\nAna Silva,2025550111,2025550143', 2],
  ['vague headers', 'Cidade;Cliente;Contato\nExampleton;Ana Silva;2025550143', 2],
  ['headers in another language', 'Kunde;Handy\nAna Silva;2025550143', 2],
  ['prefixed headers', 'Person - Labels,Person - Name,Person - Phone - Mobile\nHot lead,Ana Silva,2025550143', 2],
  [
    'a prefix that we do not know',
    'Prospect: Tag,Prospect: First name,Prospect: Last name,Prospect: Phone\nHot,Ana,Silva,2025550143',
    2,
  ],
  ["another record's name", 'Deal - Name,Person - Name,Person - Phone\nCorolla deal,Ana Silva,2025550143', 2],
  ['an area code apart', 'Name,Area code,Phone\nAna Silva,202,555-0143', 2],
  ['a country code apart', 'Name;DDI;DDD Celular;Celular\nAna Silva;+1;(202);5550143', 2],
  ['whole phones under DDD', 'Nome;DDD + Telefone\nAna Silva;202 555 0143', 2],
  ['a note with commas over several lines', 'Name,Phone,Notes\nAna Silva,2025550143,"Call\nJoe, 2025550199, late"', 2],
  ['no headers', 'Ana Silva;(202) 555-0143\n', 1],
  ["Excel's text cells", 'Name,Phone\nAna  Silva,="2025550143"', 2],
])('reads a file with %s', async (_kind, content, row) => {
  expect(await preview(content)).toEqual({ read: [`${row} | Ana Silva | +12025550143`], skipped: [] })
})

it('says why each row is skipped, and keeps the others', async () => {
  expect(
    await preview(
      [
        'Name,Phone,Email',
        'Ana,2.02555E+09,',
        ',2025550144,',
        `${'n'.repeat(121)},2025550145,`,
        'Joe "Big" Sample,2025550146,not an address',
        '"Kim,2025550147,',
        '"Lee",2025550148,',
      ].join('\n'),
    ),
  ).toEqual({
    read: ['5 | Joe "Big" Sample | +12025550146'],
    skipped: [
      expect.stringMatching(/^2: The spreadsheet rounded the phone to 2.02555E\+09/),
      '3: No name',
      '4: The name is too long',
      expect.stringMatching(/^6: A quotation mark/),
    ],
  })
})

it.each([
  ['a later quoted cell', 'Ana,2025550143,"red\nBob,2025550144,\nCid,2025550145,"blue"'],
  ['an inch mark', 'Ana,2025550143,"red\nBob,2025550144,\nCid,2025550145,wheels 17"'],
  ['the quoted name of a later row', '"Ana","2025550143","red\nBob,2025550144,\n"Cid","2025550145","blue"'],
])('reports the rows that an open quote swallows up to %s', async (_closer, rows) => {
  expect(await preview(`Name,Phone,Notes\n${rows}\nDee,2025550146,\n`)).toEqual({
    read: ['3 | Dee | +12025550146'],
    skipped: [expect.stringMatching(/^2: A quotation mark .* the next 2 lines/)],
  })
})

it('skips a row that is cut short, whatever the separator', async () => {
  for (const mark of ',;\t|') {
    expect(await preview(`Name${mark}Phone\nNobody\nAna${mark}2025550143\n`)).toEqual({
      read: ['3 | Ana | +12025550143'],
      skipped: ['2: No phone number'],
    })
  }
})

it('takes the columns as they are re-mapped', async () => {
  const content = 'Name,Buyer,Phone,Shop\nCorolla,Ana Silva,2025550100,2025550143'
  const { columns } = (await importFile(owner, content, 'dry_run=true')).body.preview
  expect(columns.map(({ header, role, examples }: any) => `${header} ${role} ${examples}`)).toEqual([
    'Name name Corolla',
    'Buyer ignore Ana Silva',
    'Phone phone 2025550100',
    'Shop ignore 2025550143',
  ])
  expect((await preview(content, 'columns=note,name,ignore,mobile')).read).toEqual(['2 | Ana Silva | +12025550143'])
  expect((await importFile(owner, content, 'columns=name,ignore').expect(422)).body.error.fields).toHaveProperty(
    'columns',
  )
})

it('refuses what is no table of customers, naming the cause, and stores none of it', async () => {
  const starting = (signature: string) => Buffer.concat([Buffer.from(signature, 'hex'), Buffer.alloc(500)])
  expect(await refusal(starting('504b030414000600'), 'list.xlsx')).toMatch(/"list.xlsx" is a workbook/)
  expect(await refusal(starting('d0cf11e0a1b11ae1'), 'list.xls')).toMatch(/"list.xls" is a workbook/)
  expect(await refusal(await plainPhoto(), 'list.csv')).toMatch(/not a CSV file/)
  expect(await refusal('BEGIN:VCARD\nFN:Ana\nTEL;CELL:2025550143\nEND:VCARD', 'contacts.vcf')).toMatch(/not a CSV file/)
  expect(await refusal('')).toMatch(/no rows/)
  expect(await refusal('Name,Phone\n')).toMatch(/no rows/)
  expect(await refusal('Name,City\nAna,Exampleton')).toMatch(/No column holds phone/)
  expect(await refusal('Name,Phone\nAna,2025550143\n"Joe,2025550144\nKim,2025550145')).toMatch(/^Row 3 cannot be read/)
  expect(await refusal(`Name,Phone\nAna,2025550143${','.repeat(300_000)}`)).toMatch(/^Row 2 cannot be read/)
  expect((await importFile(owner, manyCustomers(50_001)).expect(413)).body.error).toMatchObject({
    code: 'too_large',
    message: expect.stringContaining('50,000'),
  })
  expect((await owner.get('/leads')).body.items).toEqual([])
})
