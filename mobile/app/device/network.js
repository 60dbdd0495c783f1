import NetInfo from '@react-native-community/netinfo';

// On iOS NetInfo would poll a Google address. Our own requests say whether the server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  subscribe: (onChange) =>
    NetInfo.addEventListener((state) => onChange(state.isConnected !== false)),
};
