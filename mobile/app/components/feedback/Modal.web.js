import '../../device/backButton.web';

export { default } from 'react-native-modal';
