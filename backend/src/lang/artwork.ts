import type { Phrases } from '@forecourt/contract'

export default {
  needs_car: {
    en: 'Choose a car, or the Own picture design.',
    pt: 'Escolha um carro ou o modelo Imagem própria.',
    es: 'Elige un coche o el diseño Imagen propia.',
  },
  not_sold: {
    en: 'This car is not sold. Choose another design.',
    pt: 'Este carro não foi vendido. Escolha outro modelo de arte.',
    es: 'Este coche no está vendido. Elige otro diseño.',
  },
  too_few_photos: {
    en: 'A gallery needs at least three photos of the car.',
    pt: 'A galeria precisa de pelo menos três fotos do carro.',
    es: 'La galería necesita al menos tres fotos del coche.',
  },
  needs_picture: { en: 'Add a picture first.', pt: 'Adicione antes uma imagem.', es: 'Añade antes una imagen.' },
  unknown_picture: {
    en: 'This picture is not one of your uploads. Add it again.',
    pt: 'Esta imagem não está entre as que você enviou. Adicione-a de novo.',
    es: 'Esta imagen no está entre las que subiste. Añádela de nuevo.',
  },
  cannot_draw: {
    en: 'The picture cannot show these characters: %{characters}',
    pt: 'A arte não consegue mostrar estes caracteres: %{characters}',
    es: 'La imagen no puede mostrar estos caracteres: %{characters}',
  },
  own_picture: { en: 'Own picture', pt: 'Imagem própria', es: 'Imagen propia' },
  sale_undone: {
    en: 'Cancelled because the sale was undone',
    pt: 'Cancelado porque a venda foi desfeita',
    es: 'Cancelada porque se deshizo la venta',
  },
} satisfies Phrases
