import type { Phrases } from '@forecourt/contract'

export default {
  no_phone_column: {
    en: 'No column holds phone numbers or e-mail addresses. Put the header "Phone" or "Email" over the one that does.',
    pt: 'Nenhuma coluna tem telefones ou e-mails. Escreva "Telefone" ou "E-mail" no alto da coluna certa.',
    es: 'Ninguna columna tiene teléfonos ni correos. Escribe "Teléfono" o "Correo" al principio de la columna correcta.',
  },
  no_name_column: {
    en: 'No column holds names. Put the header "Name" over the one that does.',
    pt: 'Nenhuma coluna tem nomes. Escreva "Nome" no alto da coluna certa.',
    es: 'Ninguna columna tiene nombres. Escribe "Nombre" al principio de la columna correcta.',
  },

  phone_missing: { en: 'No phone number', pt: 'Sem telefone', es: 'Sin teléfono' },
  phone_fax: {
    en: 'Only a fax number, and no phone',
    pt: 'Só tem fax, sem telefone',
    es: 'Solo tiene fax, sin teléfono',
  },
  phone_invalid: {
    en: '"%{text}" is not a valid phone number',
    pt: '"%{text}" não é um telefone válido',
    es: '"%{text}" no es un teléfono válido',
  },
  phone_mangled: {
    en: 'The spreadsheet rounded the phone to %{text}. Format the column as text and type it again',
    pt: 'A planilha arredondou o telefone para %{text}. Formate a coluna como texto e digite de novo',
    es: 'La hoja de cálculo redondeó el teléfono a %{text}. Da formato de texto a la columna y reescríbelo',
  },
  name_missing: { en: 'No name', pt: 'Sem nome', es: 'Sin nombre' },
  name_too_long: { en: 'The name is too long', pt: 'O nome é longo demais', es: 'El nombre es demasiado largo' },
  colleagues: { en: 'Already a customer of %{name}', pt: 'Já é cliente de %{name}', es: 'Ya es cliente de %{name}' },

  no_seller: {
    en: '"%{text}" is nobody to whom you can give a lead. A new customer will be yours, and the name is kept as a note',
    pt: '"%{text}" não é alguém a quem você possa passar um lead. Um cliente novo fica com você, e o nome vira uma nota',
    es: '"%{text}" no es nadie a quien puedas asignar un contacto. Un cliente nuevo será tuyo, y el nombre queda como nota',
  },
  no_stage: {
    en: '"%{text}" is not a stage that Forecourt knows. It is kept as a note',
    pt: '"%{text}" não é uma etapa que o Forecourt conheça. Fica como nota',
    es: '"%{text}" no es una etapa que Forecourt conozca. Queda como nota',
  },
  no_date: {
    en: '"%{text}" cannot be read as a date, such as 2027-03-25. It is kept as a note',
    pt: '"%{text}" não pôde ser lido como data, como 2027-03-25. Fica como nota',
    es: '"%{text}" no se puede leer como fecha, como 2027-03-25. Queda como nota',
  },
  no_price: {
    en: '"%{text}" cannot be read as a price. It is kept as a note',
    pt: '"%{text}" não pôde ser lido como preço. Fica como nota',
    es: '"%{text}" no se puede leer como precio. Queda como nota',
  },

  past_customer: { en: 'Past customer', pt: 'Cliente antigo', es: 'Cliente anterior' },
  shown_next_step: { en: 'Next step: %{what}', pt: 'Próximo passo: %{what}', es: 'Próximo paso: %{what}' },
  shown_purchase: { en: 'Bought: %{what}', pt: 'Comprou: %{what}', es: 'Compró: %{what}' },

  name: { en: 'Name', pt: 'Nome', es: 'Nombre' },
  phone: { en: 'Phone', pt: 'Telefone', es: 'Teléfono' },
  other_phones: { en: 'Other phones', pt: 'Outros telefones', es: 'Otros teléfonos' },
  email: { en: 'Email', pt: 'E-mail', es: 'Correo' },
  stage: { en: 'Stage', pt: 'Etapa', es: 'Etapa' },
  source: { en: 'Source', pt: 'Origem', es: 'Origen' },
  seller: { en: 'Seller', pt: 'Vendedor', es: 'Vendedor' },
  vehicles: { en: 'Cars of interest', pt: 'Carros de interesse', es: 'Coches de interés' },
  value: { en: 'Deal value', pt: 'Valor do negócio', es: 'Valor del trato' },
  next_action_at: { en: 'Next follow-up', pt: 'Próximo retorno', es: 'Próximo seguimiento' },
  next_action_note: { en: 'Next step', pt: 'Próximo passo', es: 'Próximo paso' },
  lost_reason: { en: 'Lost reason', pt: 'Motivo da perda', es: 'Motivo de la pérdida' },
  car_bought: { en: 'Car bought', pt: 'Carro comprado', es: 'Coche comprado' },
  purchase_date: { en: 'Purchase date', pt: 'Data da compra', es: 'Fecha de compra' },
  purchase_price: { en: 'Purchase price', pt: 'Preço da compra', es: 'Precio de compra' },
  created_at: { en: 'Added', pt: 'Cadastrado em', es: 'Añadido' },
  do_not_contact: { en: 'Do not contact', pt: 'Não contatar', es: 'No contactar' },
  yes: { en: 'Yes', pt: 'Sim', es: 'Sí' },
} satisfies Phrases
