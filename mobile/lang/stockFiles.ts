import type { Phrases } from '@forecourt/contract'

export default {
  title: { en: 'Import stock', pt: 'Importar estoque', es: 'Importar inventario' },
  importExport: { en: 'Import or export', pt: 'Importar ou exportar', es: 'Importar o exportar' },
  fromFile: { en: 'Import from a spreadsheet', pt: 'Importar de uma planilha', es: 'Importar de una hoja de cálculo' },
  introTitle: {
    en: 'Bring your whole lot at once',
    pt: 'Traga todo o estoque de uma vez',
    es: 'Trae todo tu inventario de una vez',
  },
  intro: {
    en: 'Save your spreadsheet as CSV, with one car a row. You see a preview before anything changes.',
    pt: 'Salve sua planilha como CSV, com um carro por linha. Você vê uma prévia antes de qualquer mudança.',
    es: 'Guarda tu hoja de cálculo como CSV, con un coche por fila. Verás una vista previa antes de cambiar nada.',
  },
  needed: { en: 'Columns that a new car needs', pt: 'Colunas obrigatórias', es: 'Columnas obligatorias' },
  optional: { en: 'Also read', pt: 'Colunas opcionais', es: 'Columnas opcionales' },
  effects: {
    en: 'New cars go on your storefront, without photos. A car that you have is found by its VIN, stock number or plate, and updated; an empty cell clears nothing.',
    pt: 'Os carros novos entram na vitrine, sem fotos. Um carro que você já tem é achado pelo chassi, nº de estoque ou placa, e atualizado; uma célula vazia não apaga nada.',
    es: 'Los coches nuevos aparecen en tu escaparate, sin fotos. Un coche que ya tienes se busca por VIN, n.º de stock o matrícula, y se actualiza; una celda vacía no borra nada.',
  },
  needsCarColumn: {
    en: 'Choose the column that holds the model, VIN, stock number or plate.',
    pt: 'Escolha a coluna com o modelo, o chassi, o nº de estoque ou a placa.',
    es: 'Elige la columna con el modelo, el VIN, el n.º de stock o la matrícula.',
  },
  seeStock: { en: 'See the stock', pt: 'Ver o estoque', es: 'Ver el inventario' },
  exportHint: {
    en: 'Every car in stock, with its cost. Change it in your spreadsheet, and import it again.',
    pt: 'Todos os carros em estoque, com o custo. Altere na planilha e importe de novo.',
    es: 'Todos los coches en inventario, con su coste. Cámbialo en tu hoja de cálculo e impórtalo de nuevo.',
  },
  export: { en: 'Export the stock', pt: 'Exportar o estoque', es: 'Exportar el inventario' },
} satisfies Phrases
