export const receipt = {
  en: {
    title: 'Receiver’s name and remarks',
    signingFor: 'You are signing for',
    receiverName: 'Receiver’s name',
    remarks: 'Remarks (optional)',
    remarksExample: 'Missing or damaged goods',
    done: 'Done',
    receivedBy: 'Received by %{name}',
    withRemarks: 'Received with remarks',
  },
  es: {
    title: 'Nombre y observaciones de quien recibe',
    signingFor: 'Firmas el recibido de',
    receiverName: 'Nombre de quien recibe',
    remarks: 'Observaciones (opcional)',
    remarksExample: 'Faltantes o averías',
    done: 'Listo',
    receivedBy: 'Recibió %{name}',
    withRemarks: 'Recibido con observaciones',
  },
};
