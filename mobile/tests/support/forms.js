import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { tap, untilGone } from './app';
import { hardware } from './hardware';
import { addPhoto } from './photos';

/** Chooses a `YYYY-MM-DD` day in Android's dialog, or in the iPhone's calendar. */
export async function pickDate(label, day) {
  const date = new Date(`${day}T12:00:00`);
  hardware.dateDialog = null;
  await tap(new RegExp(`^${label}`));
  if (Platform.OS === 'android') {
    await waitFor(() => expect(hardware.dateDialog).not.toBeNull());
    await act(async () =>
      hardware.dateDialog({ action: 'dateSetAction', timestamp: date.getTime() }),
    );
    return;
  }
  await screen.findByText('Done');
  fireEvent(screen.UNSAFE_getByProps({ display: 'inline' }), 'valueChange', {}, date);
  await tap('Done');
  await untilGone('Done');
}

export async function addPhotoTo(label) {
  await addPhoto(`${label}: add a photo`);
  await screen.findByRole('button', { name: `${label}: replace the photo` });
}
