import type { Phrases } from '@forecourt/contract'

export default {
  ads: { en: 'Ads', pt: 'Anúncios', es: 'Anuncios' },
  moreAds: { en: 'Show more ads', pt: 'Mostrar mais anúncios', es: 'Mostrar más anuncios' },
  recentStories: { en: 'Stories from yesterday on', pt: 'Stories de ontem em diante', es: 'Stories desde ayer' },
  publishedTab: { en: 'Published', pt: 'Publicados', es: 'Publicados' },
  failedTab: { en: 'Failed', pt: 'Com falha', es: 'Fallidos' },
  noneFailed: { en: 'Nothing has failed', pt: 'Nenhuma falha', es: 'Nada ha fallado' },
  noneYet: { en: 'Nothing published yet', pt: 'Nada publicado ainda', es: 'Aún no hay publicaciones' },
  noneYetAbout: {
    en: 'Open a car to publish its ad or schedule a Story.',
    pt: 'Abra um carro para publicar o anúncio ou agendar um Story.',
    es: 'Abre un coche para publicar su anuncio o programar una Story.',
  },
  queued: { en: 'Queued', pt: 'Na fila', es: 'En cola' },
  publishing: { en: 'Publishing', pt: 'Publicando', es: 'Publicando' },
  published: { en: 'Published', pt: 'Publicado', es: 'Publicado' },
  failed: { en: 'Failed', pt: 'Falhou', es: 'Falló' },
  removed: { en: 'Removed', pt: 'Removido', es: 'Retirado' },
  comingDown: { en: 'Being removed', pt: 'Removendo', es: 'Retirando' },
  stillUp: { en: 'Removal failed', pt: 'Remoção falhou', es: 'No se pudo retirar' },
  nextTry: { en: 'Next try: %{when}', pt: 'Próxima tentativa: %{when}', es: 'Próximo intento: %{when}' },
  takeDown: { en: 'Take down', pt: 'Remover', es: 'Retirar' },
  takeDownFrom: {
    en: 'Take the ad down from %{channel}',
    pt: 'Remover o anúncio de %{channel}',
    es: 'Retirar el anuncio de %{channel}',
  },
  postByHand: {
    en: 'Share it to %{channel}, then confirm.',
    pt: 'Compartilhe em %{channel} e confirme.',
    es: 'Compártelo en %{channel} y confirma.',
  },
  takeDownByHand: {
    en: 'Delete the ad on %{channel}, then confirm.',
    pt: 'Apague o anúncio em %{channel} e confirme.',
    es: 'Borra el anuncio en %{channel} y confirma.',
  },
  tookItDown: { en: 'I took it down', pt: 'Já removi', es: 'Ya lo retiré' },
  textCopied: {
    en: "The ad's text is copied. Paste it into the post.",
    pt: 'Texto do anúncio copiado. Cole na publicação.',
    es: 'Texto del anuncio copiado. Pégalo en la publicación.',
  },

  publish: { en: 'Publish', pt: 'Publicar', es: 'Publicar' },
  publishOn: {
    en: { one: 'Publish on 1 channel', other: 'Publish on %{count} channels' },
    pt: { one: 'Publicar em 1 canal', other: 'Publicar em %{count} canais' },
    es: { one: 'Publicar en 1 canal', other: 'Publicar en %{count} canales' },
  },
  chooseChannels: { en: 'Choose channels', pt: 'Escolha os canais', es: 'Elige los canales' },
  manualAd: {
    en: 'You share it by hand, then confirm',
    pt: 'Você compartilha e depois confirma',
    es: 'Lo compartes a mano y confirmas',
  },
  feedAd: {
    en: "Listed in the marketplace's feed",
    pt: 'Entra no feed do site de classificados',
    es: 'Entra en el feed del portal',
  },
  connectorAd: { en: 'Goes out by itself', pt: 'Sai automaticamente', es: 'Sale automáticamente' },
  reconnectToPublish: {
    en: 'Reconnect %{channel} to publish there.',
    pt: 'Reconecte %{channel} para publicar lá.',
    es: 'Reconecta %{channel} para publicar ahí.',
  },
  sold: {
    en: 'This car is sold, so it cannot be published.',
    pt: 'Este carro foi vendido e não pode ser publicado.',
    es: 'Este coche está vendido y no se puede publicar.',
  },
  offline: {
    en: 'Publishing needs a connection.',
    pt: 'Publicar precisa de conexão.',
    es: 'Publicar necesita conexión.',
  },
} satisfies Phrases
