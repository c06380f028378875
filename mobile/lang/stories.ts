import type { Phrases } from '@forecourt/contract'

export default {
  story: { en: 'Story', pt: 'Story', es: 'Story' },
  count: {
    en: { one: '1 Story', other: '%{count} Stories' },
    pt: { one: '1 Story', other: '%{count} Stories' },
    es: { one: '1 Story', other: '%{count} Stories' },
  },
  scheduled: { en: 'Scheduled', pt: 'Agendado', es: 'Programada' },
  posted: { en: 'Posted', pt: 'Publicado', es: 'Publicada' },
  failed: { en: 'Failed', pt: 'Falhou', es: 'Falló' },
  cancelled: { en: 'Cancelled', pt: 'Cancelado', es: 'Cancelada' },
  retrying: { en: 'Retrying', pt: 'Nova tentativa', es: 'Reintentando' },
  yourTurn: { en: 'Your turn', pt: 'Sua vez', es: 'Te toca' },
  leads: {
    en: { one: '1 lead', other: '%{count} leads' },
    pt: { one: '1 lead', other: '%{count} leads' },
    es: { one: '1 contacto', other: '%{count} contactos' },
  },

  week: { en: 'Week', pt: 'Semana', es: 'Semana' },
  lastWeek: { en: 'Previous week', pt: 'Semana anterior', es: 'Semana anterior' },
  nextWeek: { en: 'Next week', pt: 'Próxima semana', es: 'Semana siguiente' },
  failedTab: { en: 'Failed (%{number})', pt: 'Falhas (%{number})', es: 'Fallidas (%{number})' },
  noneYet: { en: 'No Stories on this day yet', pt: 'Ainda sem Stories neste dia', es: 'Aún no hay Stories este día' },
  nonePast: { en: 'No Stories on this day', pt: 'Nenhum Story neste dia', es: 'No hubo Stories este día' },
  noneFailed: { en: 'No failed Stories', pt: 'Nenhum Story com falha', es: 'No hay Stories fallidas' },
  noneScheduled: { en: 'No Stories are scheduled', pt: 'Nenhum Story agendado', es: 'No hay Stories programadas' },
  seeWeek: { en: 'See the week', pt: 'Ver a semana', es: 'Ver la semana' },
  seeStock: { en: 'Open the stock', pt: 'Abrir o estoque', es: 'Abrir el inventario' },
  next: { en: 'Next Story', pt: 'Próximo Story', es: 'Próxima Story' },
  previous: { en: 'Previous Story', pt: 'Story anterior', es: 'Story anterior' },
  earlier: { en: 'Earlier Stories', pt: 'Stories anteriores', es: 'Stories anteriores' },
  waiting: {
    en: {
      one: '1 Story is waiting to be posted by hand.',
      other: '%{count} Stories are waiting to be posted by hand.',
    },
    pt: { one: '1 Story espera a publicação manual.', other: '%{count} Stories esperam a publicação manual.' },
    es: { one: '1 Story espera que la publiques a mano.', other: '%{count} Stories esperan que las publiques a mano.' },
  },

  schedule: { en: 'Schedule Story', pt: 'Agendar Story', es: 'Programar Story' },
  scheduleOn: {
    en: 'Schedule a Story for %{day}',
    pt: 'Agendar um Story para %{day}',
    es: 'Programar una Story para el %{day}',
  },
  edit: { en: 'Edit Story', pt: 'Editar Story', es: 'Editar Story' },
  whichCar: { en: 'Which car?', pt: 'Qual carro?', es: '¿Qué coche?' },
  chooseCar: { en: 'Choose a car', pt: 'Escolher um carro', es: 'Elegir un coche' },
  postOn: { en: 'Post on', pt: 'Publicar em', es: 'Publicar en' },
  applyTo: { en: 'Apply to', pt: 'Aplicar a', es: 'Aplicar a' },
  onlyThis: { en: 'Only this Story', pt: 'Só este Story', es: 'Solo esta Story' },
  thisAndLater: { en: 'This and later ones', pt: 'Este e os próximos', es: 'Esta y las siguientes' },
  saveFollowing: {
    en: 'Save this and later ones',
    pt: 'Salvar este e os próximos',
    es: 'Guardar esta y las siguientes',
  },

  needsPhoto: {
    en: 'A Story needs a photo, and this car has none.',
    pt: 'Um Story precisa de foto, e este carro não tem.',
    es: 'Una Story necesita una foto, y este coche no tiene.',
  },
  sold: {
    en: 'This car is sold, so it gets no more Stories.',
    pt: 'Este carro foi vendido e não recebe mais Stories.',
    es: 'Este coche está vendido y ya no lleva Stories.',
  },
  over: {
    en: 'This Story is no longer scheduled, so it cannot be changed.',
    pt: 'Este Story não está mais agendado e não pode ser alterado.',
    es: 'Esta Story ya no está programada y no se puede cambiar.',
  },
  noChannel: {
    en: 'Stories need a social channel',
    pt: 'Stories precisam de uma rede social',
    es: 'Las Stories necesitan una red social',
  },
  noChannelOwner: {
    en: 'By hand needs no set-up: you get a reminder at the time, and share the picture in a tap.',
    pt: 'O modo manual não exige configuração: você recebe um lembrete na hora e compartilha a imagem com um toque.',
    es: 'A mano no requiere configurar nada: recibes un recordatorio a la hora y compartes la imagen con un toque.',
  },
  offline: {
    en: 'Scheduling needs a connection.',
    pt: 'Agendar precisa de conexão.',
    es: 'Programar necesita conexión.',
  },

  when: { en: 'When', pt: 'Quando', es: 'Cuándo' },
  once: { en: 'Once', pt: 'Uma vez', es: 'Una vez' },
  repeat: { en: 'Repeat', pt: 'Repetir', es: 'Repetir' },
  goodTimes: {
    en: 'The earliest and your usual times',
    pt: 'O mais cedo e seus horários habituais',
    es: 'Lo antes posible y tus horas habituales',
  },
  times: { en: 'Times', pt: 'Horários', es: 'Horas' },
  addTime: { en: 'Add a time', pt: 'Adicionar um horário', es: 'Añadir una hora' },
  too_soon: {
    en: 'A Story must be at least %{minutes} minutes ahead.',
    pt: 'Um Story precisa de ao menos %{minutes} minutos de antecedência.',
    es: 'Una Story necesita al menos %{minutes} minutos de antelación.',
  },
  too_far: {
    en: 'A Story can be at most a year ahead.',
    pt: 'Um Story pode ser agendado para até um ano.',
    es: 'Una Story se puede programar hasta con un año de antelación.',
  },
  too_many: {
    en: 'That makes more than %{most} Stories. Choose fewer days or times, or an earlier end.',
    pt: 'Isso passa de %{most} Stories. Escolha menos dias ou horários, ou termine antes.',
    es: 'Son más de %{most} Stories. Elige menos días u horas, o termina antes.',
  },
  ends_before_start: {
    en: 'The last date is before the first.',
    pt: 'A data final é anterior à inicial.',
    es: 'La fecha final es anterior a la inicial.',
  },
  no_dates: {
    en: 'Choose a time, and a weekday that falls between these dates.',
    pt: 'Escolha um horário e um dia da semana que caia entre estas datas.',
    es: 'Elige una hora y un día de la semana que caiga entre estas fechas.',
  },
  all_quiet: {
    en: 'Every one of those dates is a quiet day.',
    pt: 'Todas essas datas são dias de pausa.',
    es: 'Todas esas fechas son días de pausa.',
  },
  useTime: { en: 'Use %{time}', pt: 'Usar %{time}', es: 'Usar %{time}' },
  twin: {
    en: 'This car already has a Story on this channel at that time: %{when}.',
    pt: 'Este carro já tem um Story neste canal nesse horário: %{when}.',
    es: 'Este coche ya tiene una Story en este canal a esa hora: %{when}.',
  },
  clockChange: {
    en: 'The clocks skip %{picked} that day, so it goes out at %{time}.',
    pt: 'O relógio pula as %{picked} nesse dia, então ele sai às %{time}.',
    es: 'El reloj se salta las %{picked} ese día, así que sale a las %{time}.',
  },
  leftOut: {
    en: {
      one: '1 is left out, as it is past or too soon.',
      other: '%{count} are left out, as they are past or too soon.',
    },
    pt: {
      one: '1 fica de fora: já passou ou está perto demais.',
      other: '%{count} ficam de fora: já passaram ou estão perto demais.',
    },
    es: {
      one: '1 queda fuera: ya pasó o falta muy poco.',
      other: '%{count} quedan fuera: ya pasaron o falta muy poco.',
    },
  },
  nearby: {
    en: {
      one: 'Another Story is within %{minutes} minutes: %{car}, %{when}.',
      other: '%{count} other Stories are within %{minutes} minutes. First: %{car}, %{when}.',
    },
    pt: {
      one: 'Há outro Story a até %{minutes} minutos: %{car}, %{when}.',
      other: 'Há outros %{count} Stories a até %{minutes} minutos. Primeiro: %{car}, %{when}.',
    },
    es: {
      one: 'Hay otra Story a %{minutes} minutos o menos: %{car}, %{when}.',
      other: 'Hay otras %{count} Stories a %{minutes} minutos o menos. Primera: %{car}, %{when}.',
    },
  },
  summary: {
    en: { one: '%{first}', other: '%{count} Stories. First: %{first}' },
    pt: { one: '%{first}', other: '%{count} Stories. Primeiro: %{first}' },
    es: { one: '%{first}', other: '%{count} Stories. Primera: %{first}' },
  },
  last: { en: 'Last: %{date}', pt: 'Último: %{date}', es: 'Última: %{date}' },
  scheduleCount: {
    en: { one: 'Schedule', other: 'Schedule %{count} Stories' },
    pt: { one: 'Agendar', other: 'Agendar %{count} Stories' },
    es: { one: 'Programar', other: 'Programar %{count} Stories' },
  },
  scheduledCount: {
    en: { one: '1 Story scheduled', other: '%{count} Stories scheduled' },
    pt: { one: '1 Story agendado', other: '%{count} Stories agendados' },
    es: { one: '1 Story programada', other: '%{count} Stories programadas' },
  },
  scheduledFor: { en: 'Scheduled: %{when}', pt: 'Agendado: %{when}', es: 'Programada: %{when}' },

  artworkOf: { en: 'The Story of %{car}', pt: 'O Story de %{car}', es: 'La Story de %{car}' },
  channel: { en: 'Channel', pt: 'Canal', es: 'Canal' },
  brought: { en: 'Brought', pt: 'Trouxe', es: 'Trajo' },
  inSeries: { en: 'In a series', pt: 'Em série', es: 'En serie' },
  staysFresh: {
    en: "The picture follows the car's price and photos until it is posted.",
    pt: 'A imagem acompanha o preço e as fotos do carro até ser publicada.',
    es: 'La imagen sigue el precio y las fotos del coche hasta que se publica.',
  },
  history: { en: 'History', pt: 'Histórico', es: 'Historial' },
  sharePicture: { en: 'Share the picture', pt: 'Compartilhar a imagem', es: 'Compartir la imagen' },
  moveOrRedesign: { en: 'Move or redesign', pt: 'Mudar horário ou arte', es: 'Mover o rediseñar' },
  another: { en: 'Schedule it again', pt: 'Agendar de novo', es: 'Programar de nuevo' },
  cancel: { en: 'Cancel Story', pt: 'Cancelar Story', es: 'Cancelar Story' },
  cancelTitle: { en: 'Cancel this Story?', pt: 'Cancelar este Story?', es: '¿Cancelar esta Story?' },
  cancelAbout: { en: 'It will not be posted.', pt: 'Ele não será publicado.', es: 'No se publicará.' },
  cancelWhich: {
    en: 'Cancel which Stories of the series?',
    pt: 'Cancelar quais Stories da série?',
    es: '¿Qué Stories de la serie cancelas?',
  },
  redesign: { en: 'Redesign', pt: 'Mudar a arte', es: 'Rediseñar' },
  alreadyLive: {
    en: 'Too late to cancel: an earlier try had already posted it.',
    pt: 'Tarde demais para cancelar: uma tentativa anterior já o publicou.',
    es: 'Ya no se puede cancelar: un intento anterior la había publicado.',
  },

  wasStopped: {
    en: 'It was stopped while the channel was down.',
    pt: 'Foi interrompido enquanto o canal estava fora.',
    es: 'Se detuvo mientras el canal no funcionaba.',
  },
  sendingNow: { en: 'Sending it now', pt: 'Enviando agora', es: 'Se está enviando' },
  didNotGoOut: { en: 'This Story did not go out', pt: 'Este Story não foi publicado', es: 'Esta Story no se publicó' },
  retry: { en: 'Retry', pt: 'Reenviar', es: 'Reintentar' },
  newTime: { en: 'New time', pt: 'Reagendar', es: 'Otra hora' },
  dismiss: { en: 'Dismiss', pt: 'Dispensar', es: 'Descartar' },
  dismissAll: { en: 'Dismiss all', pt: 'Dispensar todos', es: 'Descartar todas' },
  dismissAllTitle: {
    en: 'Dismiss every failed Story?',
    pt: 'Dispensar todos os Stories com falha?',
    es: '¿Descartar todas las Stories fallidas?',
  },
  dismissAllAbout: {
    en: 'They leave this list and the count on Home, and reconnecting will not restore them.',
    pt: 'Eles saem desta lista e da contagem do Início, e reconectar não vai restaurá-los.',
    es: 'Salen de esta lista y del contador de Inicio, y reconectar no las restaurará.',
  },

  reminder: { en: 'Time to post a Story', pt: 'Hora de publicar um Story', es: 'Es hora de publicar una Story' },
  byHandSteps: {
    en: 'Share the picture to %{channel}, then come back and confirm.',
    pt: 'Compartilhe a imagem em %{channel}, depois volte e confirme.',
    es: 'Comparte la imagen en %{channel}, luego vuelve y confirma.',
  },
  postNow: { en: 'Post now', pt: 'Publicar agora', es: 'Publicar ahora' },
  postedIt: { en: 'I posted it', pt: 'Já publiquei', es: 'Ya la publiqué' },
  markedPosted: { en: 'Marked as posted', pt: 'Marcado como publicado', es: 'Marcada como publicada' },
  linkCopied: {
    en: 'Link copied. Paste it into a link sticker.',
    pt: 'Link copiado. Cole na figurinha de link.',
    es: 'Enlace copiado. Pégalo en el sticker de enlace.',
  },
} satisfies Phrases
