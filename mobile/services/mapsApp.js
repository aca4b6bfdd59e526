import { Linking } from 'react-native';

export const openInMaps = ({ lat, lng }) => Linking.openURL(`geo:${lat},${lng}?q=${lat},${lng}`);
