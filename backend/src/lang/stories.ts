import type { Phrases } from '@forecourt/contract'

export default {
  too_soon: {
    en: 'Choose a time at least %{minutes} minutes from now.',
    pt: 'Escolha um horário daqui a pelo menos %{minutes} minutos.',
    es: 'Elige una hora dentro de al menos %{minutes} minutos.',
  },
  too_far: {
    en: 'Stories can be scheduled up to a year ahead.',
    pt: 'Dá para agendar Stories com até um ano de antecedência.',
    es: 'Las Stories se pueden programar con hasta un año de antelación.',
  },
  too_many: {
    en: 'A repeat makes at most %{most} Stories. End it sooner, or choose fewer times.',
    pt: 'Uma repetição cria no máximo %{most} Stories. Termine antes ou escolha menos horários.',
    es: 'Una repetición crea como máximo %{most} Stories. Termínala antes o elige menos horas.',
  },
  ends_before_start: {
    en: 'The last day is before the first.',
    pt: 'O último dia vem antes do primeiro.',
    es: 'El último día es anterior al primero.',
  },
  all_quiet: {
    en: 'Every one of those dates is a quiet day.',
    pt: 'Todas essas datas são dias de pausa.',
    es: 'Todas esas fechas son días de pausa.',
  },
  quiet_out_of_range: {
    en: 'A quiet day must be between today and a year from now.',
    pt: 'Um dia de pausa deve ficar entre hoje e daqui a um ano.',
    es: 'Un día de pausa debe estar entre hoy y dentro de un año.',
  },
  period_too_long: {
    en: 'Choose a period of at most a year.',
    pt: 'Escolha um período de até um ano.',
    es: 'Elige un periodo de un año como máximo.',
  },
  week_empty: {
    en: 'The week from %{day} has no Stories yet. A plan is ready for you to accept.',
    pt: 'A semana de %{day} ainda não tem Stories. Há um plano pronto para você aceitar.',
    es: 'La semana del %{day} aún no tiene Stories. Hay un plan listo para que lo aceptes.',
  },
  no_dates: {
    en: 'None of the chosen weekdays falls between those dates.',
    pt: 'Nenhum dos dias escolhidos cai entre essas datas.',
    es: 'Ninguno de los días elegidos cae entre esas fechas.',
  },
  duplicate: {
    en: 'This car already has a Story on this channel for %{when}.',
    pt: 'Este carro já tem um Story neste canal para %{when}.',
    es: 'Este coche ya tiene una Story en este canal para el %{when}.',
  },
  needs_social: {
    en: 'Stories go out on social networks only.',
    pt: 'Stories só saem em redes sociais.',
    es: 'Las Stories solo salen en redes sociales.',
  },
  needs_photo: {
    en: 'Add a photo of the car first.',
    pt: 'Adicione antes uma foto do carro.',
    es: 'Añade antes una foto del coche.',
  },
  car_is_sold: { en: '%{car} is already sold.', pt: '%{car} já foi vendido.', es: '%{car} ya está vendido.' },
  not_its_photo: {
    en: "Choose one of this car's photos.",
    pt: 'Escolha uma das fotos deste carro.',
    es: 'Elige una de las fotos de este coche.',
  },
  no_price_drop: {
    en: "This car's price has not dropped. Choose another design.",
    pt: 'O preço deste carro não baixou. Escolha outro modelo de arte.',
    es: 'El precio de este coche no ha bajado. Elige otro diseño.',
  },
  is_scheduled: {
    en: 'This Story is still scheduled.',
    pt: 'Este Story ainda está agendado.',
    es: 'Esta Story sigue programada.',
  },
  is_posted: {
    en: 'This Story has already been posted.',
    pt: 'Este Story já foi publicado.',
    es: 'Esta Story ya se publicó.',
  },
  is_failed: {
    en: 'This Story has failed. Try it again first.',
    pt: 'Este Story falhou. Tente de novo primeiro.',
    es: 'Esta Story falló. Reinténtala primero.',
  },
  is_cancelled: { en: 'This Story was cancelled.', pt: 'Este Story foi cancelado.', es: 'Esta Story se canceló.' },
  not_by_hand: {
    en: 'This Story goes out by itself, so there is nothing to confirm.',
    pt: 'Este Story sai sozinho, então não há o que confirmar.',
    es: 'Esta Story sale sola, así que no hay nada que confirmar.',
  },
  not_stopped: {
    en: 'One of these Stories no longer waits to be restored. Look at the list again.',
    pt: 'Um destes Stories não precisa mais ser restaurado. Confira a lista de novo.',
    es: 'Una de estas Stories ya no necesita restaurarse. Revisa la lista de nuevo.',
  },

  scheduled_by: { en: 'Scheduled by %{name}', pt: 'Agendado por %{name}', es: 'Programada por %{name}' },
  moved_by: {
    en: 'Moved to %{when} by %{name}',
    pt: 'Movido para %{when} por %{name}',
    es: 'Movida al %{when} por %{name}',
  },
  zone_changed: {
    en: "Kept at the same time in the store's new time zone",
    pt: 'Mantido no mesmo horário no novo fuso da loja',
    es: 'Mantenida a la misma hora en la nueva zona horaria del negocio',
  },
  redesigned_by: {
    en: 'Design changed by %{name}',
    pt: 'Arte alterada por %{name}',
    es: 'Diseño cambiado por %{name}',
  },
  restored_by: {
    en: 'Scheduled again for %{when} by %{name}',
    pt: 'Reagendado para %{when} por %{name}',
    es: 'Reprogramada para el %{when} por %{name}',
  },
  has_photo_again: {
    en: 'Scheduled again, now that the car has a photo',
    pt: 'Reagendado, agora que o carro tem foto',
    es: 'Reprogramada, ahora que el coche tiene foto',
  },
  cancelled_by: { en: 'Cancelled by %{name}', pt: 'Cancelado por %{name}', es: 'Cancelada por %{name}' },
  car_was_sold: {
    en: 'Cancelled because the car was sold',
    pt: 'Cancelado porque o carro foi vendido',
    es: 'Cancelada porque el coche se vendió',
  },
  car_was_deleted: {
    en: 'Cancelled because the car was deleted',
    pt: 'Cancelado porque o carro foi excluído',
    es: 'Cancelada porque el coche se eliminó',
  },
  reminded: {
    en: 'Reminder sent to post it by hand',
    pt: 'Lembrete enviado para publicar à mão',
    es: 'Recordatorio enviado para publicarla a mano',
  },
  will_retry: {
    en: '%{reason} Next try at %{when}.',
    pt: '%{reason} Nova tentativa às %{when}.',
    es: '%{reason} Próximo intento a las %{when}.',
  },
  posted: { en: 'Posted', pt: 'Publicado', es: 'Publicada' },
  posted_by: { en: 'Posted by hand by %{name}', pt: 'Publicado à mão por %{name}', es: 'Publicada a mano por %{name}' },
  proved_live: {
    en: 'Posted: the last try had gone through after all',
    pt: 'Publicado: a última tentativa tinha dado certo',
    es: 'Publicada: el último intento sí había funcionado',
  },

  no_photo: { en: 'The car has no photo.', pt: 'O carro está sem foto.', es: 'El coche no tiene foto.' },
  server_fault: {
    en: 'The server could not prepare it. Check that its photo and your logo still open, then try again.',
    pt: 'O servidor não conseguiu prepará-lo. Veja se a foto e o seu logo ainda abrem e tente de novo.',
    es: 'El servidor no pudo prepararla. Revisa que la foto y tu logo aún se abran y vuelve a intentarlo.',
  },
  sale_undone: {
    en: 'Stopped when the car was sold. That sale was undone, so it can be restored.',
    pt: 'Parou quando o carro foi vendido. A venda foi desfeita, então pode ser restaurado.',
    es: 'Se detuvo al venderse el coche. La venta se deshizo, así que puede restaurarse.',
  },
  passed_in_new_zone: {
    en: "Its time has passed, or is too close, in the store's new time zone.",
    pt: 'O horário já passou, ou está perto demais, no novo fuso da loja.',
    es: 'Su hora ya pasó, o está demasiado cerca, en la nueva zona horaria del negocio.',
  },
  stopped_for_zone: {
    en: {
      one: '1 Story needs a new time, since the time zone changed.',
      other: '%{count} Stories need a new time, since the time zone changed.',
    },
    pt: {
      one: '1 Story precisa de novo horário, porque o fuso mudou.',
      other: '%{count} Stories precisam de novo horário, porque o fuso mudou.',
    },
    es: {
      one: '1 Story necesita una nueva hora, porque cambió la zona horaria.',
      other: '%{count} Stories necesitan una nueva hora, porque cambió la zona horaria.',
    },
  },
  too_late: {
    en: 'Missed: it was more than an hour late, so it was not posted.',
    pt: 'Horário perdido: atrasou mais de uma hora e não foi publicado.',
    es: 'Hora perdida: se retrasó más de una hora y no se publicó.',
  },
  unconfirmed: {
    en: 'Missed: nobody confirmed posting it within a day.',
    pt: 'Horário perdido: ninguém confirmou a publicação em um dia.',
    es: 'Hora perdida: nadie confirmó su publicación en un día.',
  },

  one_failed: {
    en: 'The Story of %{car} for %{when} on %{channel} failed. %{reason}',
    pt: 'O Story de %{car} de %{when} em %{channel} falhou. %{reason}',
    es: 'La Story de %{car} del %{when} en %{channel} falló. %{reason}',
  },
  many_failed: {
    en: '%{count} Stories could not be posted.',
    pt: '%{count} Stories não puderam ser publicados.',
    es: 'No se pudieron publicar %{count} Stories.',
  },
  many_missed: {
    en: '%{count} Stories missed their time. Give them a new one.',
    pt: '%{count} Stories perderam o horário. Escolha outro.',
    es: '%{count} Stories perdieron su hora. Elige otra.',
  },
  one_went_out: {
    en: 'The Story of %{car} for %{when} on %{channel} did go out after all, just before it was stopped.',
    pt: 'O Story de %{car} de %{when} em %{channel} acabou saindo, pouco antes de ser interrompido.',
    es: 'La Story de %{car} del %{when} en %{channel} sí salió, justo antes de detenerse.',
  },
  many_went_out: {
    en: '%{count} Stories shown as failed or cancelled did go out after all.',
    pt: '%{count} Stories que apareciam com falha ou cancelados acabaram saindo.',
    es: '%{count} Stories que aparecían como fallidas o canceladas sí salieron.',
  },
  stopped_for_photo: {
    en: {
      one: '%{car} has no photo, so its Story is stopped until you add one.',
      other: '%{car} has no photo, so its %{count} Stories are stopped until you add one.',
    },
    pt: {
      one: '%{car} está sem foto, e seu Story fica parado até você adicionar uma.',
      other: '%{car} está sem foto, e seus %{count} Stories ficam parados até você adicionar uma.',
    },
    es: {
      one: '%{car} no tiene foto, y su Story queda detenida hasta que añadas una.',
      other: '%{car} no tiene foto, y sus %{count} Stories quedan detenidas hasta que añadas una.',
    },
  },
  time_to_post: {
    en: 'Time to post the Story of %{car} on %{channel}.',
    pt: 'Hora de publicar o Story de %{car} em %{channel}.',
    es: 'Es hora de publicar la Story de %{car} en %{channel}.',
  },
  how_to_post: {
    en: 'Post the attached picture with the text below, then tap "I posted it" in Forecourt.',
    pt: 'Publique a imagem anexa com o texto abaixo e depois toque em "Já publiquei" no Forecourt.',
    es: 'Publica la imagen adjunta con el texto de abajo y luego toca «Ya la publiqué» en Forecourt.',
  },
  origin: {
    en: 'From the Story of %{car} on %{channel}, %{when}',
    pt: 'Veio do Story de %{car} em %{channel}, %{when}',
    es: 'Llegó por la Story de %{car} en %{channel}, %{when}',
  },
} satisfies Phrases
