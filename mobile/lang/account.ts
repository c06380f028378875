import type { Phrases } from '@forecourt/contract'

export default {
  title: { en: 'Account and privacy', pt: 'Conta e privacidade', es: 'Cuenta y privacidad' },
  privacy: { en: 'Privacy', pt: 'Privacidade', es: 'Privacidad' },
  privacyHint: {
    en: 'What is stored, and for how long',
    pt: 'O que é guardado, e por quanto tempo',
    es: 'Qué se guarda y por cuánto tiempo',
  },
  yourPassword: { en: 'Your password', pt: 'Sua senha', es: 'Tu contraseña' },

  changeEmail: { en: 'Change e-mail', pt: 'Alterar e-mail', es: 'Cambiar el correo' },
  newEmail: { en: 'New e-mail', pt: 'Novo e-mail', es: 'Correo nuevo' },
  newEmailHint: {
    en: 'You will sign in with it, so check the spelling.',
    pt: 'Você vai entrar com ele, então confira a grafia.',
    es: 'Entrarás con él, así que revisa cómo está escrito.',
  },
  emailChanged: {
    en: 'You now sign in with %{email}',
    pt: 'Agora você entra com %{email}',
    es: 'Ahora entras con %{email}',
  },

  changePassword: { en: 'Change password', pt: 'Alterar senha', es: 'Cambiar la contraseña' },
  currentPassword: { en: 'Current password', pt: 'Senha atual', es: 'Contraseña actual' },
  signsOthersOut: {
    en: 'Your other devices will be signed out.',
    pt: 'Seus outros aparelhos serão desconectados.',
    es: 'Se cerrará la sesión en tus otros dispositivos.',
  },

  delete: { en: 'Delete my account', pt: 'Excluir minha conta', es: 'Eliminar mi cuenta' },
  workStays: {
    en: 'You will no longer be able to sign in. Your leads go to %{name}, and what you recorded stays with %{business}. This cannot be undone.',
    pt: 'Você não poderá mais entrar. Seus leads passam para %{name}, e o que você registrou fica com %{business}. Não dá para desfazer.',
    es: 'Ya no podrás entrar. Tus contactos pasan a %{name}, y lo que registraste queda en %{business}. No se puede deshacer.',
  },
  businessGoesTitle: {
    en: 'This also deletes %{business}',
    pt: 'Isto também exclui %{business}',
    es: 'Esto también elimina %{business}',
  },
  businessGoes: {
    en: 'You are its only owner. Its cars, customers, sales, Stories and storefront go for good, and its address can never be used again. Open partnerships close as lost; partners keep their deals and chats.',
    pt: 'Você é o único proprietário. Carros, clientes, vendas, Stories e vitrine somem de vez, e o endereço nunca mais poderá ser usado. Parcerias abertas são encerradas como perdidas; os parceiros ficam com as parcerias e conversas.',
    es: 'Eres su único propietario. Sus coches, clientes, ventas, Stories y escaparate se borran para siempre, y su dirección no podrá volver a usarse. Las alianzas abiertas se cierran como perdidas; los socios conservan sus alianzas y chats.',
  },
  teamGoes: {
    en: {
      one: 'Your colleague loses their account too. To keep the business going, make them an owner in Team first.',
      other:
        'Your %{count} colleagues lose their accounts too. To keep the business going, make one an owner in Team first.',
    },
    pt: {
      one: 'Seu colega também perde a conta. Para manter a loja, torne-o proprietário em Equipe antes.',
      other:
        'Seus %{count} colegas também perdem a conta. Para manter a loja, torne um deles proprietário em Equipe antes.',
    },
    es: {
      one: 'Tu compañero también pierde su cuenta. Para mantener el negocio, nómbralo antes propietario en Equipo.',
      other:
        'Tus %{count} colegas también pierden su cuenta. Para mantener el negocio, nombra antes a uno propietario en Equipo.',
    },
  },
  beforeDeleting: {
    en: 'Ads that Forecourt put up come down by themselves. First take down any that you posted by hand, and export the customers that you want to keep.',
    pt: 'Os anúncios que o Forecourt publicou saem do ar sozinhos. Antes, retire os que você publicou à mão e exporte os clientes que quiser guardar.',
    es: 'Los anuncios que publicó Forecourt se retiran solos. Antes, retira los que publicaste a mano y exporta los clientes que quieras conservar.',
  },
  backupsKeep: {
    en: "The server's backups keep a copy for up to %{days} days.",
    pt: 'Os backups do servidor guardam uma cópia por até %{days} dias.',
    es: 'Las copias de seguridad del servidor lo conservan hasta %{days} días.',
  },
  deleteBusiness: { en: 'Delete business and account', pt: 'Excluir loja e conta', es: 'Eliminar negocio y cuenta' },
  deleteBusinessTitle: { en: 'Delete %{business}?', pt: 'Excluir %{business}?', es: '¿Eliminar %{business}?' },
  cannotUndo: { en: 'This cannot be undone.', pt: 'Não dá para desfazer.', es: 'No se puede deshacer.' },
  deleteForGood: { en: 'Delete for good', pt: 'Excluir de vez', es: 'Eliminar para siempre' },
  deleted: { en: 'Your account was deleted', pt: 'Sua conta foi excluída', es: 'Tu cuenta se eliminó' },
} satisfies Phrases
