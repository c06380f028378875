import type { Phrases } from '@forecourt/contract'

export default {
  fillWeek: { en: 'Fill my week', pt: 'Planejar semana', es: 'Llenar mi semana' },
  fillWeekAbout: {
    en: 'Get a week planned from your stock: new arrivals, price drops and cars not shown lately.',
    pt: 'Receba uma semana montada com o seu estoque: novidades, preços reduzidos e os carros há mais tempo sem aparecer.',
    es: 'Recibe una semana preparada con tu inventario: novedades, rebajas y los coches que llevan más tiempo sin salir.',
  },
  usualTimes: { en: 'Usual times', pt: 'Horários habituais', es: 'Horas habituales' },
  keepOneTime: { en: 'Keep at least one time.', pt: 'Mantenha ao menos um horário.', es: 'Deja al menos una hora.' },
  seeArtwork: { en: 'See how they look', pt: 'Ver como ficam', es: 'Ver cómo quedan' },
  new_arrival: { en: 'New arrival', pt: 'Novidade', es: 'Recién llegado' },
  longest_unshown: { en: 'Not shown lately', pt: 'Há dias sem sair', es: 'Hace días sin salir' },
  your_pick: { en: 'Your pick', pt: 'Sua escolha', es: 'Tu elección' },
  swap: { en: 'Swap %{car}, %{when}', pt: 'Trocar %{car}, %{when}', es: 'Cambiar %{car}, %{when}' },
  swapCar: { en: 'Swap car', pt: 'Trocar', es: 'Cambiar' },
  drop: { en: 'Drop %{car}, %{when}', pt: 'Tirar %{car}, %{when}', es: 'Quitar %{car}, %{when}' },
  dropped: { en: 'No Story at this time', pt: 'Sem Story neste horário', es: 'Sin Story a esta hora' },
  twice: { en: 'Twice on this day', pt: 'Duas vezes neste dia', es: 'Dos veces este día' },
  noPhotos: {
    en: 'No car in stock has a photo',
    pt: 'Nenhum carro do estoque tem foto',
    es: 'Ningún coche del inventario tiene foto',
  },
  noPhotosWhy: {
    en: "A Story is made from a car's photo. Add some, and your week is planned from them.",
    pt: 'O Story é feito com a foto do carro. Adicione algumas e sua semana é planejada com elas.',
    es: 'Una Story se hace con la foto del coche. Agrega algunas y tu semana se planifica con ellas.',
  },
  nothingToAdd: {
    en: 'Nothing to add on these days',
    pt: 'Nada a acrescentar nestes dias',
    es: 'Nada que añadir en estos días',
  },
  nothingToAddWhy: {
    en: 'Your usual times are taken, or no car with a photo is free for them. Add a time, or a car.',
    pt: 'Seus horários habituais estão ocupados, ou não há carro com foto livre para eles. Adicione um horário ou um carro.',
    es: 'Tus horas habituales están ocupadas, o no hay un coche con foto libre para ellas. Añade una hora o un coche.',
  },
  price_drop: { en: 'Price drop', pt: 'Baixou', es: 'Rebaja' },

  month: { en: 'Month', pt: 'Mês', es: 'Mes' },
  lastMonth: { en: 'Previous month', pt: 'Mês anterior', es: 'Mes anterior' },
  nextMonth: { en: 'Next month', pt: 'Próximo mês', es: 'Mes siguiente' },
  gaps: {
    en: { one: '1 day has no Story', other: '%{count} days have no Story' },
    pt: { one: '1 dia está sem Story', other: '%{count} dias estão sem Story' },
    es: { one: '1 día no tiene Story', other: '%{count} días no tienen Story' },
  },
  fillMonth: { en: 'Fill this month', pt: 'Planejar o mês', es: 'Llenar este mes' },

  quietDay: { en: 'Quiet day', pt: 'Dia de pausa', es: 'Día de pausa' },
  quietAbout: {
    en: 'Repeats and Fill my week skip it.',
    pt: 'As repetições e o Planejar semana pulam este dia.',
    es: 'Las repeticiones y Llenar mi semana se lo saltan.',
  },
  quietKeeps: {
    en: 'That is a quiet day. A Story put on it still goes out.',
    pt: 'Esse é um dia de pausa. Um Story marcado nele sai mesmo assim.',
    es: 'Ese es un día de pausa. Una Story puesta en él sale igualmente.',
  },
  quietHasStories: {
    en: 'The Stories already on this day still go out.',
    pt: 'Os Stories já marcados neste dia saem mesmo assim.',
    es: 'Las Stories que ya tiene este día salen igualmente.',
  },
  seeDay: { en: 'See the day', pt: 'Ver o dia', es: 'Ver el día' },
  markQuiet: { en: 'Mark quiet days', pt: 'Marcar dias de pausa', es: 'Marcar días de pausa' },
  markQuietAbout: {
    en: 'Tap holidays and days when you are closed. Repeats and Fill my week skip them.',
    pt: 'Toque nos feriados e nos dias em que a loja fecha. As repetições e o Planejar semana pulam esses dias.',
    es: 'Toca los festivos y los días en que cierras. Las repeticiones y Llenar mi semana se los saltan.',
  },
  done: { en: 'Done', pt: 'Pronto', es: 'Listo' },
  onQuietDays: {
    en: {
      one: '1 is left out, as it falls on a quiet day.',
      other: '%{count} are left out, as they fall on quiet days.',
    },
    pt: { one: '1 fica de fora: cai em um dia de pausa.', other: '%{count} ficam de fora: caem em dias de pausa.' },
    es: { one: '1 queda fuera: cae en un día de pausa.', other: '%{count} quedan fuera: caen en días de pausa.' },
  },

  move: {
    en: 'Move %{title}, %{when}, to another day',
    pt: 'Mover %{title}, %{when}, para outro dia',
    es: 'Mover %{title}, %{when}, a otro día',
  },
  moveTitle: { en: 'Move to which day?', pt: 'Mover para qual dia?', es: '¿A qué día la mueves?' },
  moved: { en: 'Moved: %{when}', pt: 'Movido: %{when}', es: 'Movida: %{when}' },

  onChannels: { en: 'On which channels', pt: 'Em quais canais', es: 'En qué canales' },
  allChannels: { en: 'All its channels', pt: 'Todos os canais', es: 'Todos sus canales' },
  onlyOn: { en: 'Only on %{channel}', pt: 'Só em %{channel}', es: 'Solo en %{channel}' },
  alsoOn: { en: 'Also on', pt: 'Também em', es: 'También en' },
  pickChannel: { en: 'Tick at least one channel.', pt: 'Marque ao menos um canal.', es: 'Marca al menos un canal.' },
  channelLost: {
    en: '%{channel} is no longer connected.',
    pt: '%{channel} não está mais conectado.',
    es: '%{channel} ya no está conectado.',
  },
  untick: { en: 'Leave it out', pt: 'Deixar de fora', es: 'Dejarlo fuera' },
  ownPictureAbout: {
    en: 'No car: an offer, an event, your opening hours',
    pt: 'Sem carro: uma oferta, um evento, seu horário',
    es: 'Sin coche: una oferta, un evento, tu horario',
  },
  length: { en: 'From %{day}', pt: 'A partir de %{day}', es: 'Desde: %{day}' },
  weeks: {
    en: { one: '1 week', other: '%{count} weeks' },
    pt: { one: '1 semana', other: '%{count} semanas' },
    es: { one: '1 semana', other: '%{count} semanas' },
  },
  days: {
    en: { one: '1 day', other: '%{count} days' },
    pt: { one: '1 dia', other: '%{count} dias' },
    es: { one: '1 día', other: '%{count} días' },
  },
  fillNext: { en: 'Fill the next week', pt: 'Planejar a semana seguinte', es: 'Llenar la semana siguiente' },
  outdated: {
    en: 'The stock or the calendar has changed since this plan was made.',
    pt: 'O estoque ou o calendário mudou desde que este plano foi feito.',
    es: 'El inventario o el calendario cambió desde que se hizo este plan.',
  },
  planAgain: { en: 'Plan again', pt: 'Planejar de novo', es: 'Planificar de nuevo' },
  terms: {
    en: '%{down}% down, %{months} months at %{rate}% a month',
    pt: '%{down}% de entrada, %{months} meses a %{rate}% ao mês',
    es: '%{down}% de entrada, %{months} meses al %{rate}% mensual',
  },
  termsShared: {
    en: 'These terms apply to every Monthly payment in the plan.',
    pt: 'Estas condições valem para toda Parcela mensal do plano.',
    es: 'Estas condiciones valen para cada Cuota mensual del plan.',
  },

  results: { en: 'Results', pt: 'Resultados', es: 'Resultados' },
  period: { en: 'Period', pt: 'Período', es: 'Periodo' },
  posted: { en: 'Stories posted', pt: 'Stories publicados', es: 'Stories publicadas' },
  visitsTitle: { en: 'Page visits', pt: 'Visitas à página', es: 'Visitas a la página' },
  salesTitle: { en: 'Sales', pt: 'Vendas', es: 'Ventas' },
  visits: {
    en: { one: '1 visit', other: '%{count} visits' },
    pt: { one: '1 visita', other: '%{count} visitas' },
    es: { one: '1 visita', other: '%{count} visitas' },
  },
  sales: {
    en: { one: '1 sale', other: '%{count} sales' },
    pt: { one: '1 venda', other: '%{count} vendas' },
    es: { one: '1 venta', other: '%{count} ventas' },
  },
  perStory: {
    en: 'Visits per Story: %{number}',
    pt: 'Visitas por Story: %{number}',
    es: 'Visitas por Story: %{number}',
  },
  byDesign: { en: 'By design', pt: 'Por modelo', es: 'Por diseño' },
  byWeekday: { en: 'By weekday', pt: 'Por dia da semana', es: 'Por día de la semana' },
  byHour: { en: 'By hour', pt: 'Por horário', es: 'Por hora' },
  best: { en: 'Best Stories', pt: 'Melhores Stories', es: 'Mejores Stories' },
  ownOnly: {
    en: 'Leads and sales are your own.',
    pt: 'Os leads e as vendas são só os seus.',
    es: 'Los contactos y las ventas son solo los tuyos.',
  },
  noResults: {
    en: 'No Story was posted in these days',
    pt: 'Nenhum Story foi publicado nestes dias',
    es: 'No se publicó ninguna Story en estos días',
  },
  noResultsAbout: {
    en: 'Once one is, you see here who followed its link or QR code, wrote and bought.',
    pt: 'Quando um sair, você vê aqui quantos abriram o link ou o QR code, escreveram e compraram.',
    es: 'Cuando salga una, verás aquí cuántos abrieron su enlace o código QR, escribieron y compraron.',
  },
} satisfies Phrases
