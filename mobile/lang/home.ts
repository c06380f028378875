import type { Phrases } from '@forecourt/contract'

export default {
  appointments: { en: 'Appointments today', pt: 'Visitas hoje', es: 'Visitas de hoy' },
  overdue: { en: 'Overdue follow-ups', pt: 'Retornos atrasados', es: 'Seguimientos atrasados' },
  newLeads: { en: 'New leads', pt: 'Novos leads', es: 'Contactos nuevos' },
  failed: { en: 'Failed publications', pt: 'Publicações com falha', es: 'Publicaciones fallidas' },
  findCustomer: { en: 'Find a customer', pt: 'Buscar cliente', es: 'Buscar cliente' },
  seeAll: { en: 'See all', pt: 'Ver todos', es: 'Ver todos' },
  moreOverdue: {
    en: { one: '1 more overdue', other: '%{count} more overdue' },
    pt: { one: 'Mais 1 atrasado', other: 'Mais %{count} atrasados' },
    es: { one: '1 atrasado más', other: '%{count} atrasados más' },
  },
  moreToday: { en: 'More for today', pt: 'Mais para hoje', es: 'Más para hoy' },
  caughtUp: { en: 'All caught up', pt: 'Tudo em dia', es: 'Todo al día' },
  caughtUpHint: {
    en: 'Nothing is due today. See what comes next.',
    pt: 'Nada para hoje. Veja o que vem depois.',
    es: 'Nada para hoy. Mira lo que sigue.',
  },
  unplannedHint: {
    en: 'Nothing is due today, but some leads have no next step.',
    pt: 'Nada para hoje, mas há leads sem próximo passo.',
    es: 'Nada para hoy, pero hay contactos sin próximo paso.',
  },
  comingToday: { en: 'Coming today', pt: 'Visitas de hoje', es: 'Visitas de hoy' },
  toConfirm: { en: 'Bookings to confirm', pt: 'Agendamentos a confirmar', es: 'Citas por confirmar' },

  setUp: { en: 'Set up your store', pt: 'Prepare sua loja', es: 'Prepara tu tienda' },
  progress: { en: '%{done} of %{all} done', pt: '%{done} de %{all} concluídos', es: '%{done} de %{all} listos' },
  dismiss: { en: 'Hide', pt: 'Ocultar', es: 'Ocultar' },
  car: { en: 'Add your first vehicle', pt: 'Adicione seu primeiro carro', es: 'Añade tu primer coche' },
  carHint: {
    en: 'It shows on your storefront at once.',
    pt: 'Ele aparece na sua vitrine na hora.',
    es: 'Aparece en tu escaparate al instante.',
  },
  storefront: {
    en: 'Brand and share your storefront',
    pt: 'Personalize e divulgue sua vitrine',
    es: 'Personaliza y comparte tu escaparate',
  },
  storefrontHint: {
    en: 'Your logo, your colour and a link for customers.',
    pt: 'Seu logo, sua cor e um link para os clientes.',
    es: 'Tu logo, tu color y un enlace para los clientes.',
  },
  channel: { en: 'Connect a channel', pt: 'Conecte um canal', es: 'Conecta un canal' },
  channelHint: {
    en: 'Where your ads and Stories go out.',
    pt: 'Por onde saem seus anúncios e Stories.',
    es: 'Por donde salen tus anuncios y Stories.',
  },
  story: { en: 'Schedule your first Story', pt: 'Agende seu primeiro Story', es: 'Programa tu primera Story' },
  storyHint: {
    en: "The artwork is made from a car's photo.",
    pt: 'A arte é feita com a foto do carro.',
    es: 'El diseño se hace con la foto del coche.',
  },
  customers: { en: 'Add your customers', pt: 'Adicione seus clientes', es: 'Añade a tus clientes' },
  customersHint: {
    en: 'One by one, or from a file of contacts.',
    pt: 'Um a um ou de um arquivo de contatos.',
    es: 'Uno a uno o desde un archivo de contactos.',
  },
  import: { en: 'Import', pt: 'Importar', es: 'Importar' },
  hours: { en: 'Set your booking hours', pt: 'Defina os horários de visita', es: 'Define los horarios de visita' },
  hoursHint: {
    en: 'Customers book visits and test drives themselves.',
    pt: 'Os clientes agendam visitas e test drives sozinhos.',
    es: 'Los clientes reservan visitas y pruebas por su cuenta.',
  },
  team: { en: 'Invite your team', pt: 'Convide sua equipe', es: 'Invita a tu equipo' },
  teamHint: {
    en: 'Each seller gets their own leads.',
    pt: 'Cada vendedor recebe os próprios leads.',
    es: 'Cada vendedor recibe sus propios contactos.',
  },
  hidden: { en: 'Set-up list hidden', pt: 'Lista de preparação ocultada', es: 'Lista de preparación oculta' },
} satisfies Phrases
