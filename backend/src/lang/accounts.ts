import type { Phrases } from '@forecourt/contract'

export default {
  wrong_password: {
    en: 'Wrong e-mail or password.',
    pt: 'E-mail ou senha incorretos.',
    es: 'Correo o contraseña incorrectos.',
  },
  email_taken: {
    en: 'This e-mail already has an account.',
    pt: 'Este e-mail já tem uma conta.',
    es: 'Este correo ya tiene una cuenta.',
  },
  email_taken_joining: {
    en: 'This e-mail already has an account. If you made a business by mistake, sign in and delete the account in Settings. Then use this invite again.',
    pt: 'Este e-mail já tem uma conta. Se você criou uma loja por engano, entre e exclua a conta nas Configurações. Depois use este convite de novo.',
    es: 'Este correo ya tiene una cuenta. Si creaste un negocio por error, entra y elimina la cuenta en Ajustes. Luego vuelve a usar esta invitación.',
  },
  not_your_password: {
    en: 'This is not your password.',
    pt: 'Esta não é a sua senha.',
    es: 'Esta no es tu contraseña.',
  },
  other_owner: {
    en: '%{name} is an owner too, so the business stays. You can delete just your account.',
    pt: '%{name} também é proprietário, então a loja continua. Você pode excluir só a sua conta.',
    es: '%{name} también es propietario, así que el negocio sigue. Puedes eliminar solo tu cuenta.',
  },
  last_owner_leaving: {
    en: 'You are the last owner, so deleting your account would delete the business. Confirm that, or make someone else an owner first.',
    pt: 'Você é o último proprietário, então excluir sua conta excluiria a loja. Confirme isso ou torne outra pessoa proprietária antes.',
    es: 'Eres el último propietario, así que eliminar tu cuenta eliminaría el negocio. Confírmalo o nombra antes a otra persona.',
  },
  mail_unsent: {
    en: 'An e-mail to %{address} could not be sent. If the address is right, tell whoever runs your Forecourt server.',
    pt: 'Não foi possível enviar um e-mail para %{address}. Se o endereço estiver certo, avise quem cuida do seu servidor Forecourt.',
    es: 'No se pudo enviar un correo a %{address}. Si la dirección es correcta, avisa a quien gestiona tu servidor de Forecourt.',
  },
  email_changed_subject: {
    en: 'Your Forecourt e-mail has changed',
    pt: 'Seu e-mail do Forecourt mudou',
    es: 'Tu correo de Forecourt cambió',
  },
  email_changed_text: {
    en: 'Your account now signs in with %{email}.\n\nIf you did not change it, tell an owner of your business or whoever runs your server.',
    pt: 'Sua conta agora entra com %{email}.\n\nSe não foi você, avise um proprietário da loja ou quem cuida do servidor.',
    es: 'Tu cuenta ahora entra con %{email}.\n\nSi no lo cambiaste tú, avisa a un propietario del negocio o a quien administra el servidor.',
  },
  slug_taken: {
    en: 'Another store has this address.',
    pt: 'Outra loja já usa este endereço.',
    es: 'Otra tienda ya usa esta dirección.',
  },
  bad_invite: {
    en: 'This invite code is wrong, used or expired.',
    pt: 'Este código de convite está errado, já foi usado ou expirou.',
    es: 'Este código de invitación es incorrecto, ya se usó o caducó.',
  },
  other_invitee: {
    en: 'This invite was sent to another e-mail.',
    pt: 'Este convite foi enviado para outro e-mail.',
    es: 'Esta invitación se envió a otro correo.',
  },
  bad_reset: {
    en: 'This link was used or has expired. Ask for a new one.',
    pt: 'Este link já foi usado ou expirou. Peça um novo.',
    es: 'Este enlace ya se usó o caducó. Pide uno nuevo.',
  },
  last_owner: {
    en: 'A business needs an owner. Make someone else an owner first.',
    pt: 'A loja precisa de um proprietário. Torne outra pessoa proprietária antes.',
    es: 'El negocio necesita un propietario. Nombra antes a otra persona.',
  },
  choose_successor: {
    en: 'Choose another member to take over their leads.',
    pt: 'Escolha outra pessoa da equipe para assumir os leads.',
    es: 'Elige a otra persona del equipo para que reciba sus contactos.',
  },
  not_in_team: {
    en: 'Choose a member of your team.',
    pt: 'Escolha alguém da sua equipe.',
    es: 'Elige a alguien de tu equipo.',
  },
  units_locked: {
    en: 'Currency and distance unit cannot change once a vehicle exists.',
    pt: 'A moeda e a unidade de distância não mudam depois do primeiro carro.',
    es: 'La moneda y la unidad de distancia no cambian tras el primer coche.',
  },
  invite_subject: {
    en: 'Join %{business} on Forecourt',
    pt: 'Entre na equipe de %{business} no Forecourt',
    es: 'Únete a %{business} en Forecourt',
  },
  invite_text: {
    en: '%{name} invited you to the team of %{business}.\n\nOpen %{link}\nor type this code in the app: %{code}\n\nIt works for %{days} days.',
    pt: '%{name} convidou você para a equipe de %{business}.\n\nAbra %{link}\nou digite este código no app: %{code}\n\nEle vale por %{days} dias.',
    es: '%{name} te invitó al equipo de %{business}.\n\nAbre %{link}\no escribe este código en la app: %{code}\n\nVale durante %{days} días.',
  },
  reset_subject: {
    en: 'Reset your Forecourt password',
    pt: 'Redefina sua senha do Forecourt',
    es: 'Restablece tu contraseña de Forecourt',
  },
  reset_text: {
    en: 'Open this link within an hour to choose a new password:\n\n%{link}\n\nIf you did not ask for it, ignore this message.',
    pt: 'Abra este link em até uma hora para escolher uma nova senha:\n\n%{link}\n\nSe você não pediu, ignore esta mensagem.',
    es: 'Abre este enlace antes de una hora para elegir una nueva contraseña:\n\n%{link}\n\nSi no lo pediste, ignora este mensaje.',
  },
} satisfies Phrases
