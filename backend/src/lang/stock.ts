import type { Phrases } from '@forecourt/contract'
import { YEAR_AHEAD } from '@forecourt/rules'

export default {
  not_a_picture: {
    en: '"%{file}" is not a picture. Choose a JPEG or PNG photo.',
    pt: '"%{file}" não é uma imagem. Escolha uma foto JPEG ou PNG.',
    es: '"%{file}" no es una imagen. Elige una foto JPEG o PNG.',
  },
  wrong_format: {
    en: '"%{file}" is a %{format} picture. Save it as JPEG or PNG.',
    pt: '"%{file}" é uma imagem %{format}. Salve como JPEG ou PNG.',
    es: '"%{file}" es una imagen %{format}. Guárdala como JPEG o PNG.',
  },
  damaged: {
    en: '"%{file}" is damaged or incomplete. Choose the photo again.',
    pt: '"%{file}" está danificada ou incompleta. Escolha a foto de novo.',
    es: '"%{file}" está dañada o incompleta. Vuelve a elegir la foto.',
  },
  too_many_pixels: {
    en: '"%{file}" is over %{limit} megapixels.',
    pt: '"%{file}" passa de %{limit} megapixels.',
    es: '"%{file}" supera los %{limit} megapíxeles.',
  },
  unknown_photo: {
    en: 'A photo is no longer on the server. Add it again.',
    pt: 'Uma foto não está mais no servidor. Adicione de novo.',
    es: 'Una foto ya no está en el servidor. Añádela de nuevo.',
  },
  too_many_photos: {
    en: 'With those that a colleague added, this car would have %{total} photos. It can have at most %{limit}.',
    pt: 'Com as que um colega adicionou, este carro ficaria com %{total} fotos. O máximo é %{limit}.',
    es: 'Con las que añadió un compañero, este coche tendría %{total} fotos. El máximo es %{limit}.',
  },
  date_in_future: {
    en: 'Choose today or an earlier day.',
    pt: 'Escolha hoje ou um dia anterior.',
    es: 'Elige hoy o un día anterior.',
  },
  year_ahead: YEAR_AHEAD,
  already_sold: {
    en: 'This car is already sold.',
    pt: 'Este carro já foi vendido.',
    es: 'Este coche ya está vendido.',
  },
  undo_first: {
    en: 'This car is sold. Undo the sale first.',
    pt: 'Este carro foi vendido. Desfaça a venda antes.',
    es: 'Este coche está vendido. Deshaz antes la venta.',
  },
} satisfies Phrases
