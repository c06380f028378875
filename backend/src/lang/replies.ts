import type { Phrases } from '@forecourt/contract'

export default {
  too_many: {
    en: 'You can keep %{most} saved replies. Delete one first.',
    pt: 'Você pode ter %{most} respostas prontas. Exclua uma antes.',
    es: 'Puedes tener %{most} respuestas guardadas. Elimina una primero.',
  },

  available_title: { en: 'Still available', pt: 'Disponível', es: 'Disponible' },
  available: {
    en: 'Hi {name}, this is {seller} at {business}. The {car} is still available. When would you like to see it?',
    pt: 'Olá, {name}! Aqui é {seller}, da {business}. O {car} está disponível. Quando você quer vir ver?',
    es: 'Hola, {name}. Soy {seller}, de {business}. El {car} sigue disponible. ¿Cuándo quieres venir a verlo?',
  },
  visit_title: { en: 'Test drive', pt: 'Test drive', es: 'Prueba' },
  visit: {
    en: 'Hi {name}, would you like to drive the {car}? Tell me a day and time, and I will have it ready.',
    pt: 'Olá, {name}! Quer fazer um test drive no {car}? Diga o dia e o horário, que eu deixo tudo pronto.',
    es: 'Hola, {name}. ¿Quieres probar el {car}? Dime un día y una hora, y lo tendré listo.',
  },
  call_title: { en: 'May I call?', pt: 'Posso ligar?', es: '¿Te llamo?' },
  call: {
    en: 'Hi {name}, this is {seller} at {business}. Thanks for getting in touch. When is a good time to call you?',
    pt: 'Olá, {name}! Aqui é {seller}, da {business}. Agradeço o contato. Qual é o melhor horário para eu ligar?',
    es: 'Hola, {name}. Soy {seller}, de {business}. Gracias por escribirnos. ¿A qué hora te viene bien que te llame?',
  },
  trade_in_title: { en: 'Trade-in', pt: 'Troca', es: 'Tu coche' },
  trade_in: {
    en: 'Hi {name}, we can value your car. What are its model, year and mileage?',
    pt: 'Olá, {name}! Podemos avaliar o seu carro. Qual é o modelo, o ano e a quilometragem?',
    es: 'Hola, {name}. Podemos tasar tu coche. ¿Qué modelo es, de qué año y con cuántos kilómetros?',
  },
  finance_title: { en: 'Financing', pt: 'Financiamento', es: 'Financiación' },
  finance: {
    en: 'Hi {name}, I can work out the payments on the {car}. How much would you like to put down?',
    pt: 'Olá, {name}! Posso simular as parcelas do {car}. Quanto você quer dar de entrada?',
    es: 'Hola, {name}. Puedo calcular las cuotas del {car}. ¿Cuánto quieres dar de entrada?',
  },
  sold_title: { en: 'Already sold', pt: 'Já vendido', es: 'Ya vendido' },
  sold: {
    en: 'Hi {name}, the {car} has been sold. Shall I send you some similar ones?',
    pt: 'Olá, {name}! O {car} já foi vendido. Posso mandar outros parecidos?',
    es: 'Hola, {name}. El {car} ya se ha vendido. ¿Te envío otros parecidos?',
  },
} satisfies Phrases
