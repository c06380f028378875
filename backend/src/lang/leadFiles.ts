import type { Phrases } from '@forecourt/contract'

export default {
  workbook: {
    en: '"%{file}" is a workbook, not a CSV file. In your spreadsheet, choose Save As or Download, then CSV.',
    pt: '"%{file}" é uma planilha, não um arquivo CSV. Na planilha, escolha Salvar como ou Baixar e depois CSV.',
    es: '"%{file}" es un libro de cálculo, no un archivo CSV. En tu hoja de cálculo, elige Guardar como o Descargar y luego CSV.',
  },
  not_csv: {
    en: '"%{file}" is not a CSV file. Save or export your contacts as CSV, and choose that file.',
    pt: '"%{file}" não é um arquivo CSV. Salve ou exporte seus contatos como CSV e escolha esse arquivo.',
    es: '"%{file}" no es un archivo CSV. Guarda o exporta tus contactos como CSV y elige ese archivo.',
  },
  empty: {
    en: 'The file has no rows of customers.',
    pt: 'O arquivo não tem nenhuma linha de cliente.',
    es: 'El archivo no tiene ninguna fila de clientes.',
  },
  too_many_rows: {
    en: 'The file has over %{limit},000 rows. Split it, and import each part.',
    pt: 'O arquivo passa de %{limit}.000 linhas. Divida e importe cada parte.',
    es: 'El archivo supera las %{limit}.000 filas. Divídelo e importa cada parte.',
  },
  too_many_lines: {
    en: 'The file has too many empty rows. Delete them and save it again.',
    pt: 'O arquivo tem linhas vazias demais. Apague-as e salve de novo.',
    es: 'El archivo tiene demasiadas filas vacías. Bórralas y guárdalo de nuevo.',
  },
  broken_row: {
    en: 'Row %{row} cannot be read: it has a quotation mark (") that is not closed, or is far too long. Fix it and try again.',
    pt: 'Não foi possível ler a linha %{row}: ela tem aspas (") que não se fecham, ou é longa demais. Corrija e tente de novo.',
    es: 'No se puede leer la fila %{row}: tiene unas comillas (") sin cerrar, o es demasiado larga. Corrígela e inténtalo de nuevo.',
  },
  no_phone_column: {
    en: 'No column holds phone numbers. Put the header "Phone" over the one that does.',
    pt: 'Nenhuma coluna tem telefones. Escreva "Telefone" no alto da coluna certa.',
    es: 'Ninguna columna tiene teléfonos. Escribe "Teléfono" al principio de la columna correcta.',
  },
  no_name_column: {
    en: 'No column holds names. Put the header "Name" over the one that does.',
    pt: 'Nenhuma coluna tem nomes. Escreva "Nome" no alto da coluna certa.',
    es: 'Ninguna columna tiene nombres. Escribe "Nombre" al principio de la columna correcta.',
  },

  phone_missing: { en: 'No phone number', pt: 'Sem telefone', es: 'Sin teléfono' },
  phone_fax: {
    en: 'Only a fax number, and no phone',
    pt: 'Só tem fax, sem telefone',
    es: 'Solo tiene fax, sin teléfono',
  },
  phone_invalid: {
    en: '"%{text}" is not a valid phone number',
    pt: '"%{text}" não é um telefone válido',
    es: '"%{text}" no es un teléfono válido',
  },
  phone_mangled: {
    en: 'The spreadsheet rounded the phone to %{text}. Format the column as text and type it again',
    pt: 'A planilha arredondou o telefone para %{text}. Formate a coluna como texto e digite de novo',
    es: 'La hoja de cálculo redondeó el teléfono a %{text}. Da formato de texto a la columna y reescríbelo',
  },
  name_missing: { en: 'No name', pt: 'Sem nome', es: 'Sin nombre' },
  name_too_long: { en: 'The name is too long', pt: 'O nome é longo demais', es: 'El nombre es demasiado largo' },
  rows_joined: {
    en: 'A quotation mark (") that is not closed joins this row to the next',
    pt: 'Aspas (") que não se fecham juntam esta linha à seguinte',
    es: 'Unas comillas (") sin cerrar unen esta fila con la siguiente',
  },
  colleagues: { en: 'Already a customer of %{name}', pt: 'Já é cliente de %{name}', es: 'Ya es cliente de %{name}' },

  name: { en: 'Name', pt: 'Nome', es: 'Nombre' },
  phone: { en: 'Phone', pt: 'Telefone', es: 'Teléfono' },
  other_phones: { en: 'Other phones', pt: 'Outros telefones', es: 'Otros teléfonos' },
  email: { en: 'Email', pt: 'E-mail', es: 'Correo' },
  stage: { en: 'Stage', pt: 'Etapa', es: 'Etapa' },
  source: { en: 'Source', pt: 'Origem', es: 'Origen' },
  seller: { en: 'Seller', pt: 'Vendedor', es: 'Vendedor' },
  vehicles: { en: 'Cars of interest', pt: 'Carros de interesse', es: 'Coches de interés' },
  value: { en: 'Deal value', pt: 'Valor do negócio', es: 'Valor del trato' },
  next_action_at: { en: 'Next follow-up', pt: 'Próximo retorno', es: 'Próximo seguimiento' },
  next_action_note: { en: 'Next step', pt: 'Próximo passo', es: 'Próximo paso' },
  lost_reason: { en: 'Lost reason', pt: 'Motivo da perda', es: 'Motivo de la pérdida' },
  created_at: { en: 'Added', pt: 'Cadastrado em', es: 'Añadido' },
} satisfies Phrases
