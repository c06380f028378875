import type { Phrases } from '@forecourt/contract'

export default {
  title: { en: 'Looking for', pt: 'Procura', es: 'Busca' },
  note: { en: 'Note what they want', pt: 'Anotar o que procura', es: 'Anotar lo que busca' },
  noteHint: {
    en: 'You get a task when such a car comes in',
    pt: 'Você recebe uma tarefa quando um carro assim chegar',
    es: 'Recibes una tarea cuando llegue un coche así',
  },
  sheetTitle: { en: 'What is %{name} looking for?', pt: 'O que %{name} procura?', es: '¿Qué busca %{name}?' },
  words: { en: 'Car', pt: 'Carro', es: 'Coche' },
  wordsHint: {
    en: 'A car must have every word, as in “Honda CR-V” or “diesel SUV”.',
    pt: 'O carro precisa ter todas as palavras, como “Honda CR-V” ou “SUV diesel”.',
    es: 'El coche debe tener todas las palabras, como «Honda CR-V» o «SUV diésel».',
  },
  topPrice: { en: 'Top price', pt: 'Preço máximo', es: 'Precio máximo' },
  fromYear: { en: 'From year', pt: 'A partir de', es: 'Desde el año' },
  stop: { en: 'No longer looking', pt: 'Não procura mais', es: 'Ya no busca' },
  upTo: { en: 'Up to %{price}', pt: 'Até %{price}', es: 'Hasta %{price}' },
  orNewer: { en: '%{year} or newer', pt: '%{year} em diante', es: '%{year} en adelante' },
  noneInStock: {
    en: 'Nothing in stock fits yet.',
    pt: 'Nada no estoque serve ainda.',
    es: 'Aún no hay nada que encaje en el inventario.',
  },
  fits: { en: 'In stock, and fits', pt: 'No estoque, e serve', es: 'Disponible, y encaja' },

  customers: { en: 'Looking for one like it', pt: 'Procuram um assim', es: 'Buscan uno así' },
  most: { en: 'Most wanted', pt: 'Mais procurados', es: 'Los más buscados' },
  mostHint: {
    en: 'What customers are looking for, and no available car fits.',
    pt: 'O que os clientes procuram e nenhum carro disponível atende.',
    es: 'Lo que buscan los clientes y ningún coche disponible cubre.',
  },
  customerCount: { en: '%{count} waiting', pt: '%{count} na espera', es: '%{count} en espera' },
  mostEmpty: { en: 'Nobody is waiting for a car', pt: 'Ninguém espera por um carro', es: 'Nadie espera un coche' },
  mostEmptyHint: {
    en: 'On a lead, tap the plus and then Looking for. What is not in stock shows here.',
    pt: 'Em um lead, toque no mais e depois em Procura. O que não está no estoque aparece aqui.',
    es: 'En un contacto, toca el más y luego Busca. Lo que no está en el inventario aparece aquí.',
  },
} satisfies Phrases
