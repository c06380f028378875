import type { Phrases } from '@forecourt/contract'

export default {
  choose: { en: 'Choose a file', pt: 'Escolher arquivo', es: 'Elegir archivo' },
  chooseAnother: { en: 'Choose another file', pt: 'Escolher outro arquivo', es: 'Elegir otro archivo' },
  change: { en: 'Change', pt: 'Trocar', es: 'Cambiar' },
  tooLarge: {
    en: 'The file is over %{limit} MB. Split it, and import each part.',
    pt: 'O arquivo passa de %{limit} MB. Divida e importe cada parte.',
    es: 'El archivo supera los %{limit} MB. Divídelo e importa cada parte.',
  },
  sending: { en: 'Sending the file', pt: 'Enviando o arquivo', es: 'Enviando el archivo' },
  reading: { en: 'Reading the file', pt: 'Lendo o arquivo', es: 'Leyendo el archivo' },
  checking: {
    en: 'Checked %{done} of %{total} rows',
    pt: '%{done} de %{total} linhas conferidas',
    es: '%{done} de %{total} filas revisadas',
  },
  importing: {
    en: 'Importing: %{done} of %{total} rows',
    pt: 'Importando: %{done} de %{total} linhas',
    es: 'Importando: %{done} de %{total} filas',
  },
  interrupted: {
    en: 'Trying again goes on from where it stopped, and adds nothing twice.',
    pt: 'Tentar de novo continua de onde parou e não duplica nada.',
    es: 'Al reintentar sigue donde se quedó y no duplica nada.',
  },
  created: { en: 'New', pt: 'Novos', es: 'Nuevos' },
  merged: { en: 'Already known', pt: 'Já existem', es: 'Ya existen' },
  skipped: { en: 'Skipped', pt: 'Ignorados', es: 'Omitidos' },
  createdOne: { en: 'To add', pt: 'A adicionar', es: 'Por añadir' },
  mergedOne: { en: 'Known', pt: 'Já existe', es: 'Ya existe' },
  columns: { en: 'What each column holds', pt: 'O que há em cada coluna', es: 'Qué contiene cada columna' },
  column: { en: 'Column %{number}', pt: 'Coluna %{number}', es: 'Columna %{number}' },
  moreColumns: {
    en: { one: 'Show 1 more column', other: 'Show %{count} more columns' },
    pt: { one: 'Ver mais 1 coluna', other: 'Ver mais %{count} colunas' },
    es: { one: 'Ver 1 columna más', other: 'Ver %{count} columnas más' },
  },
  skippedRows: { en: 'Skipped rows', pt: 'Linhas ignoradas', es: 'Filas omitidas' },
  row: { en: 'Row %{row}', pt: 'Linha %{row}', es: 'Fila %{row}' },
  saveList: {
    en: 'Save the whole list (%{total})',
    pt: 'Salvar a lista completa (%{total})',
    es: 'Guardar la lista completa (%{total})',
  },
  import: {
    en: { one: 'Import 1 row', other: 'Import %{total} rows' },
    pt: { one: 'Importar 1 linha', other: 'Importar %{total} linhas' },
    es: { one: 'Importar 1 fila', other: 'Importar %{total} filas' },
  },
  nothingToImport: { en: 'Nothing to import', pt: 'Nada para importar', es: 'Nada que importar' },
  finished: { en: 'The import is finished', pt: 'Importação concluída', es: 'Importación terminada' },
  sample: { en: 'First rows', pt: 'Primeiras linhas', es: 'Primeras filas' },
  warnings: { en: 'Rows to check', pt: 'Linhas para conferir', es: 'Filas para revisar' },
  rowAndMore: { en: 'Row %{row} and %{more} more', pt: 'Linha %{row} e mais %{more}', es: 'Fila %{row} y %{more} más' },
} satisfies Phrases
