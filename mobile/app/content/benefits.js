export const benefits = {
  en: {
    empty: 'No benefits available now',
    emptyHelp: 'Discounts on fuel, tyres, lubricants and parts appear here.',
    validUntil: 'Valid until %{date}',
    code: 'Redeem code',
    howTo: 'How to use it',
    copy: 'Copy code',
    copied: 'Code copied',
    notCopied: 'The code could not be copied. Show it on this screen instead.',
  },
  es: {
    empty: 'No hay beneficios disponibles ahora',
    emptyHelp: 'Aquí aparecen descuentos en combustible, llantas, lubricantes y repuestos.',
    validUntil: 'Válido hasta el %{date}',
    code: 'Código para redimir',
    howTo: 'Cómo usarlo',
    copy: 'Copiar código',
    copied: 'Código copiado',
    notCopied: 'No se pudo copiar el código. Muéstralo en esta pantalla.',
  },
};
