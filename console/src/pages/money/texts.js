export const texts = {
  title: { en: 'Payments', es: 'Pagos' },
  section: { en: 'What to show', es: 'Qué mostrar' },
  tabs: {
    due: { en: 'Balances due', es: 'Saldos por pagar' },
    advances: { en: 'Advances', es: 'Anticipos' },
    overpaid: { en: 'Overpaid', es: 'Pagado de más' },
  },
  search: { en: 'Load number, plate or owner', es: 'Número de carga, placa o propietario' },
  none: {
    due: { en: 'Nothing is due', es: 'No hay saldos por pagar' },
    advances: { en: 'No advance is waiting', es: 'No hay anticipos pendientes' },
    overpaid: { en: 'Nobody was overpaid', es: 'No se ha pagado de más' },
    found: { en: 'Nothing here matches', es: 'Nada coincide en esta lista' },
  },
  noneHelp: {
    due: {
      en: 'A service shows here from its delivery until its balance is paid.',
      es: 'Un servicio aparece aquí desde su entrega hasta que se paga su saldo.',
    },
    advances: {
      en: 'An active service shows here until its advance is recorded as a payment.',
      es: 'Un servicio activo aparece aquí hasta que su anticipo se registra como pago.',
    },
    overpaid: {
      en: 'A service shows here if it was paid more than its total, as when it is cancelled after its advance.',
      es: 'Un servicio aparece aquí si se le pagó más que su total, como al cancelarlo después del anticipo.',
    },
    found: {
      en: 'Try another search, or another tab.',
      es: 'Prueba otra búsqueda u otra pestaña.',
    },
  },
  service: { en: 'Service', es: 'Servicio' },
  owner: { en: 'Owner', es: 'Propietario' },
  deleted: { en: 'Deleted account', es: 'Cuenta eliminada' },
  standing: { en: 'Standing', es: 'Estado' },
  unsettled: { en: 'To settle first', es: 'Por resolver antes' },
  actions: { en: 'Actions', es: 'Acciones' },
  ofTotal: { en: 'of %{amount}', es: 'de %{amount}' },
  inServices: {
    one: { en: 'in 1 service', es: 'en 1 servicio' },
    other: { en: 'in %{count} services', es: 'en %{count} servicios' },
  },
  overdue: { en: '%{amount} overdue', es: '%{amount} vencidos' },
  selectAll: { en: 'Select all on this page', es: 'Seleccionar todos los de esta página' },
  select: { en: 'Select %{name}', es: 'Seleccionar %{name}' },
  selectHelp: {
    en: 'Tick services to record their payments together.',
    es: 'Marca servicios para registrar sus pagos de una vez.',
  },
  payMany: {
    one: { en: 'Record 1 payment', es: 'Registrar 1 pago' },
    other: { en: 'Record %{count} payments', es: 'Registrar %{count} pagos' },
  },
  allPaidMeanwhile: {
    en: 'None of these is left to pay.',
    es: 'Ya no queda ninguno de estos por pagar.',
  },

  account: { en: 'Account', es: 'Cuenta' },
  total: { en: 'Total', es: 'Total' },
  paid: { en: 'Total paid', es: 'Total pagado' },
  balance: { en: 'Balance', es: 'Saldo' },
  unpaidAdvance: { en: 'Advance to pay', es: 'Anticipo por pagar' },
  overpaidHelp: {
    en: 'More was paid than the total. If the owner returns it, reverse the payment. If they keep it, add an extra.',
    es: 'Se pagó más que el total. Si el propietario lo devuelve, anula el pago. Si se queda con él, agrega un adicional.',
  },
  unopened: {
    en: 'This service ended before accounts were kept, so it owes nothing here.',
    es: 'Este servicio terminó antes de que se llevaran cuentas, así que aquí no debe nada.',
  },
  open: { en: 'Open its account', es: 'Abrir su cuenta' },
  openQuestion: { en: 'Open this service’s account?', es: '¿Abrir la cuenta de este servicio?' },
  openHelp: {
    en: 'If it was delivered, the owner sees its whole pay as owed until you record what was paid. An account cannot be closed again.',
    es: 'Si se entregó, el propietario verá todo el flete como pendiente hasta que registres lo pagado. Una cuenta no se puede volver a cerrar.',
  },

  pay: { en: 'Record payment', es: 'Registrar pago' },
  payHelp: {
    en: 'This moves no money. Record only what has been paid: the owner is notified.',
    es: 'Esto no mueve dinero. Registra solo lo que ya se pagó: se le avisa al propietario.',
  },
  addEntry: { en: 'Add entry', es: 'Agregar movimiento' },
  kind: { en: 'Kind', es: 'Tipo' },
  amount: { en: 'Amount', es: 'Valor' },
  leaves: {
    en: '%{amount}. The balance becomes %{balance}.',
    es: '%{amount}. El saldo queda en %{balance}.',
  },
  overpays: {
    en: 'With this, the owner has been paid %{amount} too much.',
    es: 'Con esto, al propietario se le habrán pagado %{amount} de más.',
  },
  note: { en: 'Note', es: 'Nota' },
  noteHint: { en: 'The owner reads it.', es: 'El propietario la lee.' },
  reference: { en: 'Reference (optional)', es: 'Referencia (opcional)' },
  referenceHint: {
    en: 'Such as the transfer’s number. The owner reads it.',
    es: 'Como el número de la transferencia. El propietario la lee.',
  },
  reverse: { en: 'Reverse', es: 'Anular' },
  reverseNamed: { en: 'Reverse %{name}, %{figure}', es: 'Anular %{name}, %{figure}' },
  reverseHelp: {
    en: 'The entry stays, struck out, with its reversal under it. The owner is notified.',
    es: 'El movimiento queda tachado, con su anulación debajo. Se le avisa al propietario.',
  },
};
