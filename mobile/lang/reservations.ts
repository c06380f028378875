import type { Phrases } from '@forecourt/contract'

export default {
  add: { en: 'Reserve a car', pt: 'Reservar um carro', es: 'Reservar un coche' },
  instead: { en: 'Reserve instead', pt: 'Só reservar', es: 'Solo reservar' },
  forCustomer: { en: 'Reserve for a customer', pt: 'Reservar para um cliente', es: 'Reservar para un cliente' },
  forCustomerHint: {
    en: 'Name who it is for, the deposit and the last day',
    pt: 'Informe para quem é, o sinal e o último dia',
    es: 'Indica para quién es, la señal y el último día',
  },
  for: { en: 'Reserve for %{name}', pt: 'Reservar para %{name}', es: 'Reservar para %{name}' },
  change: { en: 'Change the reservation', pt: 'Alterar a reserva', es: 'Cambiar la reserva' },
  customer: { en: 'Customer', pt: 'Cliente', es: 'Cliente' },
  chooseCustomer: { en: 'Choose the customer', pt: 'Escolha o cliente', es: 'Elige el cliente' },
  car: { en: 'Car', pt: 'Carro', es: 'Coche' },
  deposit: { en: 'Deposit', pt: 'Sinal', es: 'Señal' },
  depositHint: {
    en: 'Only recorded: Forecourt moves no money.',
    pt: 'Apenas um registro: o Forecourt não movimenta dinheiro.',
    es: 'Solo se anota: Forecourt no mueve dinero.',
  },
  lastDay: { en: 'Last day', pt: 'Último dia', es: 'Último día' },
  lastDayHint: {
    en: 'The seller gets a task that day. Nothing is released by itself.',
    pt: 'O vendedor recebe uma tarefa nesse dia. Nada é liberado sozinho.',
    es: 'El vendedor recibe una tarea ese día. Nada se libera solo.',
  },
  saved: { en: 'Reserved', pt: 'Reservado', es: 'Reservado' },

  heldFor: { en: 'Reserved for %{name}', pt: 'Reservado para %{name}', es: 'Reservado para %{name}' },
  heldForColleague: {
    en: 'Reserved for a customer of %{seller}',
    pt: 'Reservado para um cliente de %{seller}',
    es: 'Reservado para un cliente de %{seller}',
  },
  heldCar: { en: 'Reserved: %{car}', pt: 'Reservado: %{car}', es: 'Reservado: %{car}' },
  until: { en: 'Last day: %{day}', pt: 'Último dia: %{day}', es: 'Último día: %{day}' },
  ended: { en: 'Last day has passed: %{day}', pt: 'O último dia passou: %{day}', es: 'El último día ya pasó: %{day}' },
  depositOf: { en: 'Deposit %{amount}', pt: 'Sinal de %{amount}', es: 'Señal de %{amount}' },
  depositPaid: {
    en: 'Their deposit of %{amount} is part of this price.',
    pt: 'O sinal de %{amount} faz parte deste preço.',
    es: 'Su señal de %{amount} forma parte de este precio.',
  },
  sellWarning: {
    en: 'Selling it to someone else ends the reservation.',
    pt: 'Vender para outra pessoa encerra a reserva.',
    es: 'Venderlo a otra persona termina la reserva.',
  },
  sellAnyway: { en: 'Sell anyway', pt: 'Vender mesmo assim', es: 'Vender de todos modos' },
  releaseTitle: {
    en: 'End the reservation of %{name}?',
    pt: 'Encerrar a reserva de %{name}?',
    es: '¿Terminar la reserva de %{name}?',
  },
  releaseMessage: {
    en: 'The car becomes available to everyone.',
    pt: 'O carro fica disponível para todos.',
    es: 'El coche queda disponible para todos.',
  },
  releaseDeposit: {
    en: 'Remember to settle the deposit of %{amount}.',
    pt: 'Lembre-se de acertar o sinal de %{amount}.',
    es: 'Recuerda resolver la señal de %{amount}.',
  },
} satisfies Phrases
