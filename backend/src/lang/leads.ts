import { PHONE_OR_EMAIL, type Phrases } from '@forecourt/contract'
import { BAD_PHONE } from '@forecourt/rules'

export default {
  bad_phone: BAD_PHONE,
  duplicate_phone: {
    en: '%{name} already has this phone.',
    pt: '%{name} já tem este telefone.',
    es: '%{name} ya tiene este teléfono.',
  },
  colleagues_phone: {
    en: 'This phone belongs to a customer of %{seller}.',
    pt: 'Este telefone é de um cliente de %{seller}.',
    es: 'Este teléfono es de un cliente de %{seller}.',
  },
  phone_or_email: PHONE_OR_EMAIL,
  duplicate_email: {
    en: '%{name} already has this e-mail.',
    pt: '%{name} já tem este e-mail.',
    es: '%{name} ya tiene este correo.',
  },
  colleagues_email: {
    en: 'This e-mail belongs to a customer of %{seller}.',
    pt: 'Este e-mail é de um cliente de %{seller}.',
    es: 'Este correo es de un cliente de %{seller}.',
  },
  id_taken: {
    en: 'Another record has this id.',
    pt: 'Outro registro tem este identificador.',
    es: 'Otro registro tiene este identificador.',
  },
  too_many_cars: {
    en: 'A lead can want at most %{limit} cars.',
    pt: 'Um lead pode ter no máximo %{limit} carros de interesse.',
    es: 'Un contacto puede tener como máximo %{limit} coches de interés.',
  },
  partners_lead: {
    en: "A partner's customer stays with the partner, so this lead cannot be merged or given a phone.",
    pt: 'O cliente de um parceiro fica com o parceiro, então este lead não pode ser mesclado nem receber telefone.',
    es: 'El cliente de un socio se queda con el socio, así que este contacto no se puede fusionar ni tener teléfono.',
  },
  partners_sale: {
    en: "A partner's lead is won by selling the car of its deal.",
    pt: 'O lead de um parceiro é ganho com a venda do carro da parceria.',
    es: 'El contacto de un socio se gana al vender el coche del trato.',
  },
  already_open: {
    en: 'This lead has an open opportunity already.',
    pt: 'Este lead já tem uma oportunidade aberta.',
    es: 'Este contacto ya tiene una oportunidad abierta.',
  },
  already_won: {
    en: 'This lead is won already, at another price. An owner can correct the sale.',
    pt: 'Este lead já foi ganho, por outro preço. Um proprietário pode corrigir a venda.',
    es: 'Este contacto ya está ganado, por otro precio. Un propietario puede corregir la venta.',
  },
  task_ended: { en: 'This task has ended already.', pt: 'Esta tarefa já terminou.', es: 'Esta tarea ya terminó.' },
  unknown_vehicle: {
    en: 'One of these cars is not in your stock.',
    pt: 'Um destes carros não está no seu estoque.',
    es: 'Uno de estos coches no está en tu inventario.',
  },
  merge_with_itself: {
    en: 'Choose a different lead to merge.',
    pt: 'Escolha outro lead para mesclar.',
    es: 'Elige otro contacto para fusionar.',
  },
  period_reversed: {
    en: 'The period ends before it starts.',
    pt: 'O período termina antes de começar.',
    es: 'El periodo termina antes de empezar.',
  },
  nobody: { en: 'No seller', pt: 'Sem vendedor', es: 'Sin vendedor' },

  moved: { en: 'Moved from %{from} to %{to}', pt: 'Movido de %{from} para %{to}', es: 'Movido de %{from} a %{to}' },
  because: { en: '%{what}: %{why}', pt: '%{what}: %{why}', es: '%{what}: %{why}' },
  // `both` and `sale_stands` are no longer written, but stored timelines hold them.
  both: { en: '%{one} · %{other}', pt: '%{one} · %{other}', es: '%{one} · %{other}' },
  came_back: {
    en: 'the customer made contact again',
    pt: 'o cliente voltou a fazer contato',
    es: 'el cliente volvió a contactar',
  },
  past_customers: { en: 'Past customers', pt: 'Clientes antigos', es: 'Clientes anteriores' },
  new_opportunity: { en: 'a new opportunity', pt: 'uma nova oportunidade', es: 'una nueva oportunidad' },
  added_again: {
    en: 'added again, as a new opportunity',
    pt: 'cadastrado de novo, como nova oportunidade',
    es: 'añadido de nuevo, como nueva oportunidad',
  },
  purchase_stands: {
    en: 'a new opportunity. The sale stands unless an owner undoes it.',
    pt: 'uma nova oportunidade. A venda continua valendo, a menos que um proprietário a desfaça.',
    es: 'una nueva oportunidad. La venta se mantiene, salvo que un propietario la deshaga.',
  },
  reason_erased: { en: 'Erased with the customer', pt: 'Apagado com o cliente', es: 'Borrado con el cliente' },
  bought_other: { en: 'bought for %{price}', pt: 'comprou por %{price}', es: 'compró por %{price}' },
  other_sale_added: {
    en: 'Bought again for %{price}',
    pt: 'Comprou de novo por %{price}',
    es: 'Volvió a comprar por %{price}',
  },
  other_sale_undone: { en: 'The sale was undone', pt: 'A venda foi desfeita', es: 'Se deshizo la venta' },
  new_reason: {
    en: 'Reason for losing changed: %{why}',
    pt: 'Motivo da perda alterado: %{why}',
    es: 'Motivo de la pérdida cambiado: %{why}',
  },
  bought: {
    en: 'bought the %{car} for %{price}',
    pt: 'comprou o %{car} por %{price}',
    es: 'compró el %{car} por %{price}',
  },
  sale_added: {
    en: 'Bought the %{car} for %{price}',
    pt: 'Comprou o %{car} por %{price}',
    es: 'Compró el %{car} por %{price}',
  },
  sale_stands: {
    en: '%{what}. The car stays sold unless an owner undoes the sale.',
    pt: '%{what}. O carro continua vendido, a menos que um proprietário desfaça a venda.',
    es: '%{what}. El coche sigue vendido, salvo que un propietario deshaga la venta.',
  },
  sale_undone: {
    en: 'The sale of the %{car} was undone',
    pt: 'A venda do %{car} foi desfeita',
    es: 'Se deshizo la venta del %{car}',
  },
  assigned: { en: 'Assigned to %{seller}', pt: 'Atribuído a %{seller}', es: 'Asignado a %{seller}' },
  inherited: {
    en: 'Assigned to %{seller} when %{former} left the team',
    pt: 'Atribuído a %{seller} quando %{former} saiu da equipe',
    es: 'Asignado a %{seller} cuando %{former} dejó el equipo',
  },
  merged: { en: 'Merged with %{contact}', pt: 'Mesclado com %{contact}', es: 'Fusionado con %{contact}' },
  gave_name: { en: 'Gave the name %{name}', pt: 'Informou o nome %{name}', es: 'Dio el nombre %{name}' },
  imported_again: {
    en: 'Found in an imported file as %{contact}',
    pt: 'Encontrado em um arquivo importado como %{contact}',
    es: 'Encontrado en un archivo importado como %{contact}',
  },

  follow_up_done: { en: 'Follow-up done', pt: 'Retorno feito', es: 'Seguimiento hecho' },
  called: { en: 'Called the customer', pt: 'Ligou para o cliente', es: 'Llamó al cliente' },
  displaced: {
    en: 'Was planned for %{at}: %{note}',
    pt: 'Estava previsto para %{at}: %{note}',
    es: 'Estaba previsto para el %{at}: %{note}',
  },
  a_follow_up: { en: 'a follow-up', pt: 'um retorno', es: 'un seguimiento' },
  answer_contact: { en: 'Answer their enquiry', pt: 'Responder ao contato', es: 'Responder a su consulta' },
  answer_message: { en: 'Answer their message', pt: 'Responder à mensagem', es: 'Responder a su mensaje' },
  after_reply: { en: 'Follow up on your reply', pt: 'Retomar a conversa', es: 'Retomar la conversación' },
  car_sold: {
    en: 'The %{car} was sold. Offer another car.',
    pt: 'O %{car} foi vendido. Ofereça outro carro.',
    es: 'El %{car} se vendió. Ofrece otro coche.',
  },
  car_gone: {
    en: 'The %{car} left the stock. Offer another car.',
    pt: 'O %{car} saiu do estoque. Ofereça outro carro.',
    es: 'El %{car} salió del inventario. Ofrece otro coche.',
  },
  car_back: {
    en: 'The %{car} is available again.',
    pt: 'O %{car} está disponível de novo.',
    es: 'El %{car} vuelve a estar disponible.',
  },
  car_cheaper: {
    en: 'The %{car} dropped in price from %{from} to %{to}.',
    pt: 'O %{car} baixou de %{from} para %{to}.',
    es: 'El %{car} bajó de %{from} a %{to}.',
  },
  similar: {
    en: '%{what} Similar in stock: %{cars}.',
    pt: '%{what} Parecidos no estoque: %{cars}.',
    es: '%{what} Parecidos en inventario: %{cars}.',
  },

  new_lead: { en: 'New lead: %{name}', pt: 'Novo lead: %{name}', es: 'Nuevo contacto: %{name}' },
  contact_again: {
    en: '%{name} made contact again',
    pt: '%{name} fez contato de novo',
    es: '%{name} volvió a contactar',
  },
  wrote: { en: '%{name} sent a message', pt: '%{name} enviou uma mensagem', es: '%{name} envió un mensaje' },
  given_to_you: { en: '%{name} was assigned to you', pt: '%{name} foi atribuído a você', es: 'Se te asignó a %{name}' },
  reminder: { en: 'Follow up with %{name}', pt: 'Retorno para %{name}', es: 'Seguimiento con %{name}' },

  reminder_failed: {
    en: 'A fault on the server stopped the reminder for %{at}',
    pt: 'Uma falha no servidor impediu o lembrete de %{at}',
    es: 'Un fallo del servidor impidió el recordatorio de %{at}',
  },
  morning_subject: {
    en: { one: 'Today at %{business}: 1 follow-up', other: 'Today at %{business}: %{count} follow-ups' },
    pt: { one: 'Hoje em %{business}: 1 retorno', other: 'Hoje em %{business}: %{count} retornos' },
    es: { one: 'Hoy en %{business}: 1 seguimiento', other: 'Hoy en %{business}: %{count} seguimientos' },
  },
  morning_greeting: { en: 'Good morning, %{name}.', pt: 'Bom dia, %{name}.', es: 'Buenos días, %{name}.' },
  morning_overdue: { en: 'Overdue (%{count})', pt: 'Atrasados (%{count})', es: 'Atrasados (%{count})' },
  morning_today: { en: 'Today (%{count})', pt: 'Hoje (%{count})', es: 'Hoy (%{count})' },
  morning_after_sale: { en: 'After-sale (%{count})', pt: 'Pós-venda (%{count})', es: 'Posventa (%{count})' },
  morning_no_contact: { en: '%{line} · Do not contact', pt: '%{line} · Não contatar', es: '%{line} · No contactar' },
  morning_line: { en: '%{at} · %{contact}', pt: '%{at} · %{contact}', es: '%{at} · %{contact}' },
  morning_more: { en: 'And %{count} more.', pt: 'E mais %{count}.', es: 'Y %{count} más.' },
  morning_footer: {
    en: 'Open your follow-ups: %{url}\nYou can turn this e-mail off in Settings.',
    pt: 'Abra seus retornos: %{url}\nVocê pode desativar este e-mail em Configurações.',
    es: 'Abre tus seguimientos: %{url}\nPuedes desactivar este correo en Ajustes.',
  },
} satisfies Phrases
