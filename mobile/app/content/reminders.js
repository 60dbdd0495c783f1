export const reminders = {
  en: {
    licence: 'Your licence runs out soon',
    insurance: 'The insurance of %{plate} runs out soon',
    roadworthiness: 'The roadworthiness test of %{plate} runs out soon',
    renew: 'It is valid until %{date}. Once it is renewed, enter the new date.',
    many: '%{count} documents run out soon',
    ownLicence: 'Your licence',
  },
  es: {
    licence: 'Tu licencia vence pronto',
    insurance: 'El SOAT de %{plate} vence pronto',
    roadworthiness: 'La tecnomecánica de %{plate} vence pronto',
    renew: 'Tiene vigencia hasta el %{date}. Cuando renueves, registra la nueva fecha.',
    many: '%{count} documentos vencen pronto',
    ownLicence: 'Tu licencia',
  },
};
