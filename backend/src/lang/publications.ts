import type { Phrases } from '@forecourt/contract'

export default {
  not_for_ads: {
    en: 'Ads go on social networks and marketplaces only.',
    pt: 'Anúncios só saem em redes sociais e classificados.',
    es: 'Los anuncios solo salen en redes sociales y portales.',
  },
  not_failed: {
    en: 'Only an ad that failed can be tried again.',
    pt: 'Só dá para tentar de novo um anúncio que falhou.',
    es: 'Solo se puede reintentar un anuncio que falló.',
  },
  nothing_to_confirm: {
    en: 'This ad is not waiting for anyone.',
    pt: 'Este anúncio não está esperando por ninguém.',
    es: 'Este anuncio no está esperando a nadie.',
  },
  put_up: {
    en: 'Post the ad for %{car} on %{channel}, then confirm it.',
    pt: 'Publique o anúncio de %{car} em %{channel} e depois confirme.',
    es: 'Publica el anuncio de %{car} en %{channel} y luego confírmalo.',
  },
  take_down: {
    en: 'Take the ad for %{car} down from %{channel}, then confirm it.',
    pt: 'Tire do ar o anúncio de %{car} em %{channel} e depois confirme.',
    es: 'Retira el anuncio de %{car} de %{channel} y luego confírmalo.',
  },
  change_price: {
    en: '%{car} now costs %{price}. Change its ad on %{channel}.',
    pt: '%{car} agora custa %{price}. Atualize o anúncio em %{channel}.',
    es: '%{car} ahora cuesta %{price}. Actualiza su anuncio en %{channel}.',
  },
  one_failed: {
    en: 'The ad for %{car} was not published on %{channel}. %{reason}',
    pt: 'O anúncio de %{car} não foi publicado em %{channel}. %{reason}',
    es: 'El anuncio de %{car} no se publicó en %{channel}. %{reason}',
  },
  update_failed: {
    en: 'The ad for %{car} on %{channel} does not show your latest change. %{reason}',
    pt: 'O anúncio de %{car} em %{channel} não mostra sua última alteração. %{reason}',
    es: 'El anuncio de %{car} en %{channel} no muestra tu último cambio. %{reason}',
  },
  removal_failed: {
    en: 'The ad for %{car} may still be up on %{channel}. %{reason}',
    pt: 'O anúncio de %{car} pode continuar no ar em %{channel}. %{reason}',
    es: 'El anuncio de %{car} puede seguir publicado en %{channel}. %{reason}',
  },
  many_failed: {
    en: '%{count} ads could not be published, updated or taken down.',
    pt: '%{count} anúncios não puderam ser publicados, atualizados ou tirados do ar.',
    es: 'No se pudieron publicar, actualizar o retirar %{count} anuncios.',
  },
} satisfies Phrases
