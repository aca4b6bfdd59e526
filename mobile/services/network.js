import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a third party. Our own socket shows whether the server is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork = (onChange) =>
    NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
