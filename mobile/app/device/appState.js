import { AppState } from 'react-native';

export const appState = {
  isActive: () => AppState.currentState === 'active',

  subscribe(onChange) {
    const subscription = AppState.addEventListener('change', (state) =>
      onChange(state === 'active'),
    );
    return () => subscription.remove();
  },
};
