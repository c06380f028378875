import type { Phrase } from '@forecourt/rules'
import type { StockRole } from './stockFiles'

/** The export's headers, which the import knows in every language. */
export const STOCK_ROLE_NAMES: Record<StockRole, Phrase> = {
  make: { en: 'Make', pt: 'Marca', es: 'Marca' },
  model: { en: 'Model', pt: 'Modelo', es: 'Modelo' },
  version: { en: 'Version', pt: 'Versão', es: 'Versión' },
  year: { en: 'Year', pt: 'Ano', es: 'Año' },
  mileage: { en: 'Mileage', pt: 'Quilometragem', es: 'Kilometraje' },
  price: { en: 'Price', pt: 'Preço', es: 'Precio' },
  fuel: { en: 'Fuel', pt: 'Combustível', es: 'Combustible' },
  transmission: { en: 'Transmission', pt: 'Câmbio', es: 'Cambio' },
  body_style: { en: 'Body style', pt: 'Carroceria', es: 'Carrocería' },
  color: { en: 'Colour', pt: 'Cor', es: 'Color' },
  vin: { en: 'VIN', pt: 'Chassi', es: 'VIN' },
  stock_number: { en: 'Stock number', pt: 'Nº de estoque', es: 'N.º de stock' },
  plate: { en: 'Plate', pt: 'Placa', es: 'Matrícula' },
  status: { en: 'Status', pt: 'Situação', es: 'Estado' },
  arrived_on: { en: 'Arrived on', pt: 'Chegou em', es: 'Llegó el' },
  cost: { en: 'Cost', pt: 'Custo', es: 'Coste' },
  description: { en: 'Description', pt: 'Descrição', es: 'Descripción' },
  id: { en: 'Forecourt ID', pt: 'ID Forecourt', es: 'ID Forecourt' },
  ignore: { en: 'Leave out', pt: 'Não importar', es: 'No importar' },
}
