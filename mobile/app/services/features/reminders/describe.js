import { formatDate } from '../../../content/format.js';
import { t } from '../../../content/index.js';

const MOST_AT_ONCE = 3;
const NAMED_IN_SUMMARY = 5;

function describeOne({ id, document, recordId, plate, expiry, inMs }) {
  const date = formatDate(expiry);
  const field = `${document}Expiry`;
  return {
    key: id,
    reminderIds: [id],
    inMs,
    title: t(`reminders.${document}`, { plate }),
    body: t('reminders.renew', { date }),
    target: plate
      ? { screen: 'VehicleForm', params: { id: recordId, field } }
      : { screen: 'Profile', params: { field } },
  };
}

/** The notifications for reminders that come together. A fleet's many are one. */
export function describeReminders(reminders) {
  if (reminders.length <= MOST_AT_ONCE) return reminders.map(describeOne);
  const [{ id, inMs }] = reminders;
  const names = [...new Set(reminders.map(({ plate }) => plate ?? t('reminders.ownLicence')))];
  const more = names.length > NAMED_IN_SUMMARY ? '…' : '';
  return [
    {
      key: `${id}:more`,
      reminderIds: reminders.map((reminder) => reminder.id),
      inMs,
      title: t('reminders.many', { count: reminders.length }),
      body: names.slice(0, NAMED_IN_SUMMARY).join(', ') + more,
      target: { screen: 'Vehicles' },
    },
  ];
}
