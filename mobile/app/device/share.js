import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Hands something to the app that the user picks. `text` gives `shared`, `copied` or `notCopied`. */
export const share = {
  text: (message) => Share.share({ message }).then(() => 'shared'),
  pdf: ({ uri }, dialogTitle) =>
    shareAsync(uri, { dialogTitle, mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
};
