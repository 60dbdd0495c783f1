import { BackHandler } from 'react-native';

// Every modal listens for Android's back button, which react-native-web reports as an error.
BackHandler.addEventListener = () => ({ remove() {} });

export { default } from 'react-native-modal';
