import type { Phrases } from '@forecourt/contract'

export default {
  workbook: {
    en: '"%{file}" is a workbook, not a CSV file. In your spreadsheet, choose Save As or Download, then CSV.',
    pt: '"%{file}" é uma planilha, não um arquivo CSV. Na planilha, escolha Salvar como ou Baixar e depois CSV.',
    es: '"%{file}" es un libro de cálculo, no un archivo CSV. En tu hoja de cálculo, elige Guardar como o Descargar y luego CSV.',
  },
  not_csv: {
    en: '"%{file}" is not a CSV file. Save or export your list as CSV, and choose that file.',
    pt: '"%{file}" não é um arquivo CSV. Salve ou exporte sua lista como CSV e escolha esse arquivo.',
    es: '"%{file}" no es un archivo CSV. Guarda o exporta tu lista como CSV y elige ese archivo.',
  },
  empty: {
    en: 'The file has no rows to import.',
    pt: 'O arquivo não tem nenhuma linha para importar.',
    es: 'El archivo no tiene ninguna fila que importar.',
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
  rows_joined: {
    en: {
      one: 'A quotation mark (") that is not closed joins the next line to this row. Neither is imported',
      other: 'A quotation mark (") that is not closed joins the next %{count} lines to this row. None is imported',
    },
    pt: {
      one: 'Aspas (") que não se fecham juntam a linha seguinte a esta. Nenhuma é importada',
      other: 'Aspas (") que não se fecham juntam as %{count} linhas seguintes a esta. Nenhuma é importada',
    },
    es: {
      one: 'Unas comillas (") sin cerrar unen la línea siguiente a esta fila. No se importa ninguna',
      other: 'Unas comillas (") sin cerrar unen las %{count} líneas siguientes a esta fila. No se importa ninguna',
    },
  },
} satisfies Phrases
