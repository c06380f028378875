import type { Phrases } from '@forecourt/contract'

export default {
  title: { en: 'Chatbot', pt: 'Chatbot', es: 'Chatbot' },
  enabled: { en: 'Answer new customers', pt: 'Atender novos clientes', es: 'Atender a nuevos clientes' },
  enabledHint: {
    en: 'It greets, asks your questions, shows matching cars and hands over. It stops when asked for a person, or when one of you answers.',
    pt: 'Ele cumprimenta, faz suas perguntas, mostra carros que combinam e passa a conversa. Para quando pedem uma pessoa ou quando alguém da equipe responde.',
    es: 'Saluda, hace tus preguntas, muestra coches que encajan y pasa la conversación. Se detiene si piden una persona o si alguien del equipo responde.',
  },
  notConnected: {
    en: 'The chatbot runs only while the messaging app is connected.',
    pt: 'O chatbot só funciona com o app de mensagens conectado.',
    es: 'El chatbot solo funciona con la app de mensajería conectada.',
  },
  greeting: { en: 'Greeting', pt: 'Saudação', es: 'Saludo' },
  greetingHint: {
    en: 'Left empty, it says hello in the name of your business.',
    pt: 'Em branco, ele cumprimenta em nome da sua loja.',
    es: 'Si lo dejas vacío, saluda en nombre de tu negocio.',
  },
  questions: { en: 'Questions', pt: 'Perguntas', es: 'Preguntas' },
  question: { en: 'Question %{place}', pt: 'Pergunta %{place}', es: 'Pregunta %{place}' },
  removeQuestion: {
    en: 'Remove question %{place}',
    pt: 'Remover a pergunta %{place}',
    es: 'Quitar la pregunta %{place}',
  },
  addQuestion: { en: 'Add a question', pt: 'Adicionar pergunta', es: 'Añadir una pregunta' },
  questionsHint: {
    en: 'It finds cars by the make, model, fuel, transmission and budget in the answers.',
    pt: 'Ele acha carros pela marca, modelo, combustível, câmbio e orçamento das respostas.',
    es: 'Busca coches por la marca, el modelo, el combustible, el cambio y el presupuesto de las respuestas.',
  },
  whichCar: { en: 'Which car are you looking for?', pt: 'Que carro você procura?', es: '¿Qué coche buscas?' },
  whatBudget: { en: 'What is your budget?', pt: 'Qual é o seu orçamento?', es: '¿Cuál es tu presupuesto?' },
  handoff: { en: 'Hand over to', pt: 'Passar para', es: 'Pasar a' },
  handoffHint: {
    en: 'A customer you already know stays with their own seller.',
    pt: 'Um cliente já conhecido continua com o vendedor dele.',
    es: 'Un cliente ya conocido sigue con su vendedor.',
  },
  usualRule: {
    en: 'Whoever gets new leads',
    pt: 'Quem recebe os novos leads',
    es: 'Quien recibe los contactos nuevos',
  },
  fromCustomer: { en: 'Customer', pt: 'Cliente', es: 'Cliente' },
} satisfies Phrases
