import type { Phrases } from '@forecourt/contract'

export default {
  title: { en: 'Feed for Meta', pt: 'Feed para a Meta', es: 'Feed para Meta' },
  about: {
    en: 'The same cars, in the format of the vehicle catalogue that Facebook and Instagram ads use. Give this address to the catalogue as its data feed.',
    pt: 'Os mesmos carros, no formato do catálogo de veículos dos anúncios do Facebook e do Instagram. Informe este endereço ao catálogo como feed de dados.',
    es: 'Los mismos coches, en el formato del catálogo de vehículos de los anuncios de Facebook e Instagram. Da esta dirección al catálogo como su feed de datos.',
  },
  noFeed: {
    en: 'Connect a marketplace as a feed under Integrations to get the address.',
    pt: 'Conecte um site de classificados como feed em Integrações para ter o endereço.',
    es: 'Conecta un portal como feed en Integraciones para obtener la dirección.',
  },
  lotAddress: { en: 'Where the cars are', pt: 'Onde os carros estão', es: 'Dónde están los coches' },
  addressLacks: {
    en: 'Every car needs your full address',
    pt: 'Todo carro precisa do seu endereço completo',
    es: 'Cada coche necesita tu dirección completa',
  },
  complete: { en: 'Complete it', pt: 'Completar', es: 'Completar' },
  address: { en: 'Street address', pt: 'Rua e número', es: 'Calle y número' },
  province: { en: 'State or region', pt: 'Estado', es: 'Provincia o estado' },
  postal_code: { en: 'Postal code', pt: 'CEP', es: 'Código postal' },
  coordinates: { en: 'Map coordinates', pt: 'Coordenadas no mapa', es: 'Coordenadas en el mapa' },
  coordinatesHint: {
    en: 'Hold your lot in a map app and copy its two numbers, such as 41.8781, -87.6298',
    pt: 'Toque e segure sua loja em um app de mapas e copie os dois números, como -23.5505, -46.6333',
    es: 'Mantén pulsado tu local en una app de mapas y copia sus dos números, como 40.4168, -3.7038',
  },
  carsThatLack: {
    en: 'Cars that lack something',
    pt: 'Carros com algo faltando',
    es: 'Coches a los que les falta algo',
  },
  lacks: { en: 'Lacks: %{what}', pt: 'Falta: %{what}', es: 'Falta: %{what}' },
  vin: { en: '17-character VIN', pt: 'chassi de 17 caracteres', es: 'VIN de 17 caracteres' },
  body_style: { en: 'body style', pt: 'carroceria', es: 'carrocería' },
  color: { en: 'colour', pt: 'cor', es: 'color' },
  photos: { en: 'a photo', pt: 'uma foto', es: 'una foto' },
  noGaps: {
    en: 'No published car lacks anything',
    pt: 'Nada falta aos carros publicados',
    es: 'A ningún coche publicado le falta nada',
  },
} satisfies Phrases
