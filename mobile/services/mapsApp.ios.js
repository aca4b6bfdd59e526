import { Linking } from 'react-native';

export const openInMaps = ({ lat, lng }) =>
    Linking.openURL(`maps:?ll=${lat},${lng}&q=${lat},${lng}`);
