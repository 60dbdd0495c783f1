import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { failAs, PhotoProblem } from './problems';

const PICKER_SLIDES_AWAY_MS = 600;

// iOS answers as the picker begins to leave, and gives no sign when it has. Until then it would
// ignore a request to show or close a modal.
const pickerHasLeft = () =>
  Platform.OS === 'ios' && new Promise((resolve) => setTimeout(resolve, PICKER_SLIDES_AWAY_MS));

const uriIn = (result) => result?.assets?.[0]?.uri ?? null;

/**
 * The address of the picture that the user chose, or null. The system's picker hands over that
 * one picture, so the app asks for no access to the library; a managed phone may still refuse.
 */
export const pickFromGallery = () =>
  launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 })
    .finally(pickerHasLeft)
    .then(uriIn, (error) => {
      const isRefused = /permission|no activity found|resolve activity/i.test(error.message);
      throw isRefused ? new PhotoProblem('galleryDenied', error) : error;
    })
    .catch(failAs('notAPicture'));

/** What was chosen while Android had killed the app behind the picker. It is given only once. */
export const takeInterruptedPick = async () => uriIn(await getPendingResultAsync());
