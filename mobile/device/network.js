import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo keeps calling an outside address on iOS to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  // isConnected is null while it is unknown, which is no reason to block the user.
  subscribe: (handler) => NetInfo.addEventListener((state) => handler(state.isConnected !== false)),
};
