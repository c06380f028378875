import type { Phrases } from '@forecourt/contract'

export default {
  tagline: {
    en: 'Your stock, your Stories and your customers, in one place.',
    pt: 'Seu estoque, seus Stories e seus clientes, em um só lugar.',
    es: 'Tu inventario, tus Stories y tus clientes, en un solo lugar.',
  },
  signIn: { en: 'Sign in', pt: 'Entrar', es: 'Entrar' },
  email: { en: 'E-mail', pt: 'E-mail', es: 'Correo' },
  password: { en: 'Password', pt: 'Senha', es: 'Contraseña' },
  passwordHint: { en: 'At least 8 characters', pt: 'No mínimo 8 caracteres', es: 'Al menos 8 caracteres' },
  forgot: { en: 'Forgot your password?', pt: 'Esqueceu a senha?', es: '¿Olvidaste tu contraseña?' },
  appLanguage: { en: 'Your language', pt: 'Seu idioma', es: 'Tu idioma' },
  newHere: { en: 'New to Forecourt?', pt: 'Novo no Forecourt?', es: '¿Nuevo en Forecourt?' },
  createBusiness: { en: 'Create a business', pt: 'Criar uma loja', es: 'Crear un negocio' },
  haveInvite: { en: 'I have an invite code', pt: 'Tenho um código de convite', es: 'Tengo un código de invitación' },

  server: { en: 'Server address', pt: 'Endereço do servidor', es: 'Dirección del servidor' },
  serverIs: { en: 'Server: %{address}', pt: 'Servidor: %{address}', es: 'Servidor: %{address}' },
  serverHint: {
    en: 'Ask whoever runs Forecourt for your business.',
    pt: 'Pergunte a quem cuida do Forecourt na sua loja.',
    es: 'Pregunta a quien administra Forecourt en tu negocio.',
  },
  serverInvalid: {
    en: 'Enter an address such as https://cars.example.com',
    pt: 'Digite um endereço como https://carros.example.com',
    es: 'Escribe una dirección como https://coches.example.com',
  },
  serverSilent: {
    en: 'No Forecourt server answered there. Check the address and your connection.',
    pt: 'Nenhum servidor Forecourt respondeu aí. Confira o endereço e a conexão.',
    es: 'Ningún servidor de Forecourt respondió ahí. Revisa la dirección y tu conexión.',
  },
  connect: { en: 'Connect', pt: 'Conectar', es: 'Conectar' },

  aboutYou: { en: 'About you', pt: 'Sobre você', es: 'Sobre ti' },
  yourName: { en: 'Your name', pt: 'Seu nome', es: 'Tu nombre' },
  yourBusiness: { en: 'Your business', pt: 'Sua loja', es: 'Tu negocio' },
  businessName: { en: 'Business name', pt: 'Nome da loja', es: 'Nombre del negocio' },
  city: { en: 'City', pt: 'Cidade', es: 'Ciudad' },
  slug: { en: 'Storefront address', pt: 'Endereço da vitrine', es: 'Dirección del escaparate' },
  checkRegion: { en: 'Is this right?', pt: 'Está certo?', es: '¿Es correcto?' },
  regionHint: {
    en: 'Story times, prices and phone numbers follow these.',
    pt: 'Horários dos Stories, preços e telefones seguem estes dados.',
    es: 'Las horas de las Stories, los precios y los teléfonos siguen estos datos.',
  },
  create: { en: 'Create business', pt: 'Criar loja', es: 'Crear negocio' },

  joinTitle: { en: 'Join a team', pt: 'Entrar em uma equipe', es: 'Unirse a un equipo' },
  code: { en: 'Invite code', pt: 'Código do convite', es: 'Código de invitación' },
  codeHint: {
    en: 'It is in the invite that the owner sent you.',
    pt: 'Está no convite que o proprietário enviou.',
    es: 'Está en la invitación que te envió el propietario.',
  },
  join: { en: 'Join the team', pt: 'Entrar na equipe', es: 'Unirme al equipo' },
  alreadyIn: {
    en: 'You are signed in to %{business}',
    pt: 'Você está conectado em %{business}',
    es: 'Tienes la sesión abierta en %{business}',
  },
  oneTeam: {
    en: 'An e-mail can be in only one team, so %{email} cannot accept an invite.',
    pt: 'Um e-mail só pode estar em uma equipe, então %{email} não pode aceitar um convite.',
    es: 'Un correo solo puede estar en un equipo, así que %{email} no puede aceptar una invitación.',
  },
  inviteForOther: {
    en: 'If you have already joined, there is nothing more to do. If the invite was sent to another e-mail, sign out to accept it.',
    pt: 'Se você já entrou na equipe, não há mais nada a fazer. Se o convite foi para outro e-mail, saia para aceitá-lo.',
    es: 'Si ya te uniste, no hay nada más que hacer. Si la invitación se envió a otro correo, cierra la sesión para aceptarla.',
  },
  signOutToJoin: { en: 'Sign out and accept', pt: 'Sair e aceitar', es: 'Cerrar sesión y aceptar' },
  madeByMistake: {
    en: 'If it was sent to this e-mail and you made %{business} by mistake, delete this account. The invite opens again afterwards.',
    pt: 'Se ele foi para este e-mail e você criou %{business} por engano, exclua esta conta. O convite abre de novo em seguida.',
    es: 'Si se envió a este correo y creaste %{business} por error, elimina esta cuenta. La invitación se abre de nuevo después.',
  },
  movingTeams: {
    en: 'If it was sent to this e-mail and you are leaving %{business}, delete this account. The invite opens again afterwards.',
    pt: 'Se ele foi para este e-mail e você está saindo de %{business}, exclua esta conta. O convite abre de novo em seguida.',
    es: 'Si se envió a este correo y dejas %{business}, elimina esta cuenta. La invitación se abre de nuevo después.',
  },

  forgotTitle: { en: 'Reset your password', pt: 'Redefinir a senha', es: 'Restablecer la contraseña' },
  forgotIntro: {
    en: 'Enter your e-mail and we will send you a link to choose a new password.',
    pt: 'Digite seu e-mail e enviaremos um link para você escolher uma nova senha.',
    es: 'Escribe tu correo y te enviaremos un enlace para elegir una contraseña nueva.',
  },
  sendLink: { en: 'Send the link', pt: 'Enviar o link', es: 'Enviar el enlace' },
  checkMail: { en: 'Check your e-mail', pt: 'Confira seu e-mail', es: 'Revisa tu correo' },
  linkSent: {
    en: 'If %{email} has an account, a link is on its way. If nothing comes, whoever runs your server can set a new password.',
    pt: 'Se %{email} tiver uma conta, o link está a caminho. Se nada chegar, quem cuida do servidor pode definir uma nova senha.',
    es: 'Si %{email} tiene una cuenta, el enlace va en camino. Si no llega, quien administra el servidor puede poner una contraseña nueva.',
  },
  backToSignIn: { en: 'Back to Sign in', pt: 'Voltar para Entrar', es: 'Volver a Entrar' },
  newPassword: { en: 'New password', pt: 'Nova senha', es: 'Contraseña nueva' },
  setPassword: { en: 'Save and sign in', pt: 'Salvar e entrar', es: 'Guardar y entrar' },
  passwordChanged: { en: 'Password changed', pt: 'Senha alterada', es: 'Contraseña cambiada' },
  brokenLink: {
    en: 'This link is incomplete. Open the one in the e-mail again.',
    pt: 'Este link está incompleto. Abra de novo o link do e-mail.',
    es: 'Este enlace está incompleto. Abre de nuevo el del correo.',
  },
  newLink: { en: 'Get a new link', pt: 'Pedir outro link', es: 'Pedir otro enlace' },
} satisfies Phrases
