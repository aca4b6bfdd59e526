import { Linking } from 'react-native';

// A computer has no maps app, so the link goes to a map on the web.
export const openInMaps = ({ lat, lng }) =>
    Linking.openURL(`https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`);
