import type { Phrases } from '@forecourt/contract'

export default {
  title: { en: 'Privacy', pt: 'Privacidade', es: 'Privacidad' },
  operator: {
    en: 'Forecourt keeps its data on the server at %{host}. Whoever runs that server is responsible for it, and is the one to ask about it.',
    pt: 'O Forecourt guarda os dados no servidor em %{host}. Quem cuida desse servidor é responsável por eles, e é a quem perguntar.',
    es: 'Forecourt guarda sus datos en el servidor de %{host}. Quien administra ese servidor es responsable de ellos, y es a quien preguntar.',
  },
  team: {
    en: 'About a member of a team, it stores their name, e-mail and language, a hash of their password, and the work that they record.',
    pt: 'De cada pessoa da equipe, ele guarda o nome, o e-mail, o idioma, um hash da senha e o trabalho que ela registra.',
    es: 'De cada miembro del equipo guarda el nombre, el correo, el idioma, un hash de la contraseña y el trabajo que registra.',
  },
  customers: {
    en: "About a dealer's customer, it stores what the customer sends or the dealer types: name, contact details, messages, notes, appointments, proposals, purchases and photos of a car to appraise.",
    pt: 'Do cliente de uma loja, ele guarda o que o cliente envia ou a loja digita: nome, contatos, mensagens, notas, visitas, propostas, compras e fotos de um carro a avaliar.',
    es: 'Del cliente de una tienda guarda lo que el cliente envía o la tienda escribe: nombre, datos de contacto, mensajes, notas, citas, propuestas, compras y fotos de un coche por tasar.',
  },
  sharing: {
    en: "A business sees no other's customers. Stories, ads and messages go to the channels that the business connects, and e-mail passes through the server's mail provider. A phone app that was built with crash reports sends those to Sentry.",
    pt: 'Uma loja não vê os clientes de outra. Stories, anúncios e mensagens vão para os canais que a loja conecta, e os e-mails passam pelo provedor de e-mail do servidor. Um app feito com relatórios de falha os envia ao Sentry.',
    es: 'Un negocio no ve los clientes de otro. Las Stories, los anuncios y los mensajes van a los canales que conecta el negocio, y el correo pasa por el proveedor de correo del servidor. Una app compilada con informes de fallos los envía a Sentry.',
  },
  deleting: {
    en: "A customer can ask the dealer to erase them. A member deletes their account in the app's Settings, and the work that they recorded stays with the business. When the last owner does so, the business is deleted; only its name, its storefront address and its partners' deals and chats remain.",
    pt: 'Um cliente pode pedir à loja que apague seus dados. Quem é da equipe exclui a conta nas Configurações do app, e o trabalho registrado fica com a loja. Quando o último proprietário faz isso, a loja é excluída; ficam só o nome, o endereço da vitrine e as parcerias e conversas dos parceiros.',
    es: 'Un cliente puede pedir a la tienda que borre sus datos. Un miembro elimina su cuenta en los Ajustes de la app, y el trabajo que registró queda en el negocio. Cuando lo hace el último propietario, se elimina el negocio; solo quedan su nombre, la dirección de su escaparate y las alianzas y chats de sus socios.',
  },
  backups: {
    en: "What is deleted stays in the server's automatic backups for up to %{days} days.",
    pt: 'O que é apagado fica nos backups automáticos do servidor por até %{days} dias.',
    es: 'Lo que se borra permanece en las copias automáticas del servidor hasta %{days} días.',
  },
} satisfies Phrases
