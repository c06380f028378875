import { type Phrases, STOCK_ROLE_NAMES } from '@forecourt/contract'

export default {
  ...STOCK_ROLE_NAMES,
  no_car_column: {
    en: 'No column is headed Model, VIN, Stock number or Plate. Give the file a row of headers, such as Make, Model, Year, Mileage, Price, Fuel, Transmission.',
    pt: 'Nenhuma coluna se chama Modelo, Chassi, Nº de estoque ou Placa. Inclua uma linha de cabeçalhos, como Marca, Modelo, Ano, Quilometragem, Preço, Combustível, Câmbio.',
    es: 'Ninguna columna se llama Modelo, VIN, N.º de stock o Matrícula. Añade una fila de encabezados, como Marca, Modelo, Año, Kilometraje, Precio, Combustible, Cambio.',
  },
  unusable: {
    en: '%{what}: "%{text}" is not a valid value',
    pt: '%{what}: "%{text}" não é um valor válido',
    es: '%{what}: "%{text}" no es un valor válido',
  },
  left_out: {
    en: '%{what}: "%{text}" is not a valid value, and is left out',
    pt: '%{what}: "%{text}" não é um valor válido e fica de fora',
    es: '%{what}: "%{text}" no es un valor válido y se omite',
  },
  lacks: {
    en: '%{what}: missing, and a new car needs it',
    pt: '%{what}: está faltando, e é obrigatório para adicionar o carro',
    es: '%{what}: falta, y es obligatorio para añadir el coche',
  },
  clash: {
    en: '%{what}: another car has the same, %{title}',
    pt: '%{what}: já pertence a outro carro, %{title}',
    es: '%{what}: ya pertenece a otro coche, %{title}',
  },
  says_sold: {
    en: 'Marked as sold. A file records no sales',
    pt: 'Marcado como vendido. Um arquivo não registra vendas',
    es: 'Marcado como vendido. Un archivo no registra ventas',
  },
  was_sold: {
    en: 'You sold this %{title}. If it has come back, give its new arrival date',
    pt: 'Você vendeu este %{title}. Se ele voltou, informe a nova data de chegada',
    es: 'Vendiste este %{title}. Si ha vuelto, indica su nueva fecha de llegada',
  },
  other_currency: {
    en: 'The price has the sign of another currency. It is taken as %{currency}, unconverted',
    pt: 'O preço tem o símbolo de outra moeda. Ele é lido como %{currency}, sem conversão',
    es: 'El precio lleva el símbolo de otra moneda. Se toma como %{currency}, sin convertir',
  },
  other_unit: {
    en: 'The mileage is headed with another unit. It is taken as %{unit}, unconverted',
    pt: 'O cabeçalho da quilometragem indica outra unidade. Ela é lida como %{unit}, sem conversão',
    es: 'El encabezado del kilometraje indica otra unidad. Se toma como %{unit}, sin convertir',
  },
} satisfies Phrases
