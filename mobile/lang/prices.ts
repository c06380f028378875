import type { Phrases } from '@forecourt/contract'

export default {
  dropOrCorrection: {
    en: 'Price drop or correction?',
    pt: 'Baixa de preço ou correção?',
    es: '¿Rebaja o corrección?',
  },
  drop: { en: 'Price drop', pt: 'Baixa de preço', es: 'Rebaja' },
  correction: { en: 'Correction', pt: 'Correção', es: 'Corrección' },
  dropAbout: {
    en: 'Stories and the PDF can show it was %{price}. Interested buyers get a follow-up.',
    pt: 'Os Stories e o PDF podem mostrar que custava %{price}. Os interessados ganham um retorno.',
    es: 'Las Stories y el PDF pueden mostrar que costaba %{price}. Los interesados reciben un seguimiento.',
  },
  correctionAbout: {
    en: '%{price} was a mistake, so no saving is advertised.',
    pt: '%{price} foi um engano, então nenhum desconto é anunciado.',
    es: '%{price} fue un error, así que no se anuncia ningún ahorro.',
  },
  clearOld: { en: 'Clear the old price', pt: 'Apagar o preço anterior', es: 'Borrar el precio anterior' },
  clearTitle: { en: 'Clear the old price?', pt: 'Apagar o preço anterior?', es: '¿Borrar el precio anterior?' },
  clearAbout: {
    en: 'Stories that are still to go out, and the PDF, will no longer say that it was %{price}.',
    pt: 'Os Stories que ainda vão sair e o PDF deixam de dizer que custava %{price}.',
    es: 'Las Stories que aún no salieron y el PDF dejarán de decir que costaba %{price}.',
  },
  clear: { en: 'Clear', pt: 'Apagar', es: 'Borrar' },
} satisfies Phrases
