import { createNavigationContainerRef } from '@react-navigation/native';

/** For opening a screen from outside the navigators, as a tapped notification does. */
export const navigationRef = createNavigationContainerRef();
