import { StyleSheet } from 'react-native';
import { centered, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    stage: { ...centered, flex: 1, gap: space.md },
    photo: { ...StyleSheet.absoluteFillObject, backgroundColor: 'transparent' },
});
