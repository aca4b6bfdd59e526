// Stands in for react-native-maps: plain views that keep their props.
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const animateToRegion = jest.fn();

export default function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion }));
    return <View testID="native-map" {...props} />;
}

export const Marker = (props) => <View testID="native-marker" {...props} />;
export const MarkerAnimated = Marker;
export const Circle = (props) => <View testID="native-circle" {...props} />;
export const Polygon = (props) => <View testID="native-polygon" {...props} />;
