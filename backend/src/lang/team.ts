import type { Phrases } from '@forecourt/contract'

export default {
  you_cover: {
    en: 'You cover the leads of %{name} until %{until}.',
    pt: 'Você cobre os leads de %{name} até %{until}.',
    es: 'Cubres los contactos de %{name} hasta el %{until}.',
  },
  day_passed: {
    en: 'Choose today or a later day.',
    pt: 'Escolha hoje ou um dia futuro.',
    es: 'Elige hoy o un día posterior.',
  },
  cover_is_away: {
    en: 'Choose a colleague who is not away.',
    pt: 'Escolha um colega que não esteja ausente.',
    es: 'Elige a un compañero que no esté ausente.',
  },
  inherited: {
    en: 'The leads of %{former} are now yours: %{count}.',
    pt: 'Os leads de %{former} agora são seus: %{count}.',
    es: 'Los contactos de %{former} ahora son tuyos: %{count}.',
  },
  no_contact_on: { en: 'Marked Do not contact', pt: 'Marcado como Não contatar', es: 'Marcado como No contactar' },
  no_contact_off: { en: 'May be contacted again', pt: 'Pode ser contatado de novo', es: 'Se puede contactar de nuevo' },
  given_many: {
    en: 'Leads that %{name} gave you: %{count}.',
    pt: 'Leads que %{name} passou para você: %{count}.',
    es: 'Contactos que te pasó %{name}: %{count}.',
  },
  undo_too_late: {
    en: 'It is too late to undo this.',
    pt: 'É tarde demais para desfazer.',
    es: 'Ya es tarde para deshacerlo.',
  },
  plan_silent: { en: 'Silent enquiry', pt: 'Contato sem resposta', es: 'Consulta sin respuesta' },
  plan_thinking: { en: 'Thinking it over', pt: 'Pensando no assunto', es: 'Lo está pensando' },
  plan_after_sale: { en: 'After a sale', pt: 'Depois da venda', es: 'Después de la venta' },
  step_call: { en: 'Call: did they see the answer?', pt: 'Ligar: viu a resposta?', es: 'Llamar: ¿vio la respuesta?' },
  step_photos: {
    en: 'Send more photos or a video',
    pt: 'Enviar mais fotos ou um vídeo',
    es: 'Enviar más fotos o un vídeo',
  },
  step_similar: { en: 'Offer a similar car', pt: 'Oferecer um carro parecido', es: 'Ofrecer un coche parecido' },
  step_last_try: {
    en: 'Ask if they are still looking',
    pt: 'Perguntar se ainda está procurando',
    es: 'Preguntar si sigue buscando',
  },
  step_doubts: {
    en: 'Ask what is holding them back',
    pt: 'Perguntar o que falta para decidir',
    es: 'Preguntar qué falta para decidir',
  },
  step_test_drive: {
    en: 'Invite them to a test drive',
    pt: 'Convidar para um test drive',
    es: 'Invitar a una prueba de conducción',
  },
  step_delivery: { en: 'Deliver the car', pt: 'Entregar o carro', es: 'Entregar el coche' },
  step_plates: { en: 'Plates and paperwork', pt: 'Placas e documentação', es: 'Matrícula y documentación' },
  step_check_in: {
    en: 'Ask how the car is going',
    pt: 'Perguntar como vai o carro',
    es: 'Preguntar qué tal va el coche',
  },
  step_anniversary: { en: 'One year since the purchase', pt: 'Um ano da compra', es: 'Un año desde la compra' },
  plan_started: { en: 'Started the plan “%{name}”', pt: 'Iniciou o plano “%{name}”', es: 'Inició el plan «%{name}»' },
  plan_stopped: {
    en: 'Stopped the follow-up plan',
    pt: 'Parou o plano de retorno',
    es: 'Detuvo el plan de seguimiento',
  },
  plan_no_contact: {
    en: 'This customer is marked Do not contact.',
    pt: 'Este cliente está marcado como Não contatar.',
    es: 'Este cliente está marcado como No contactar.',
  },
  plan_needs_open: {
    en: 'This plan is for a lead that is still open.',
    pt: 'Este plano é para um lead ainda aberto.',
    es: 'Este plan es para un contacto aún abierto.',
  },
  plan_needs_buyer: {
    en: 'This plan is for a customer who has bought.',
    pt: 'Este plano é para um cliente que comprou.',
    es: 'Este plan es para un cliente que compró.',
  },
  plan_unknown: { en: 'This plan has been deleted.', pt: 'Este plano foi excluído.', es: 'Este plan se eliminó.' },
  plan_no_steps: { en: 'Keep at least one step.', pt: 'Mantenha pelo menos um passo.', es: 'Deja al menos un paso.' },
  too_many_plans: {
    en: 'There can be up to %{limit} plans.',
    pt: 'Pode haver até %{limit} planos.',
    es: 'Puede haber hasta %{limit} planes.',
  },
} satisfies Phrases
