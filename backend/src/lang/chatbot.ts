import type { Phrases } from '@forecourt/contract'

export default {
  greeting: {
    en: 'Hello! This is the assistant of %{business}.',
    pt: 'Olá! Aqui é o assistente de %{business}.',
    es: '¡Hola! Soy el asistente de %{business}.',
  },
  car: { en: '%{title}, %{price}\n%{link}', pt: '%{title}, %{price}\n%{link}', es: '%{title}, %{price}\n%{link}' },
  no_car: {
    en: 'You can see all our cars at %{link}',
    pt: 'Você pode ver todos os nossos carros em %{link}',
    es: 'Puedes ver todos nuestros coches en %{link}',
  },
  farewell: {
    en: '%{seller} from our team will continue with you here.',
    pt: '%{seller}, da nossa equipe, continua com você por aqui.',
    es: '%{seller}, de nuestro equipo, seguirá contigo por aquí.',
  },
  handed_off: {
    en: 'The chatbot handed over to %{seller}',
    pt: 'O chatbot passou a conversa para %{seller}',
    es: 'El chatbot pasó la conversación a %{seller}',
  },
} satisfies Phrases
