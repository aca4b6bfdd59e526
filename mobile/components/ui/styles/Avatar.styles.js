import { StyleSheet } from 'react-native';
import { colors } from '../../../constants/theme';

export const styles = StyleSheet.create({
    avatar: { overflow: 'hidden', backgroundColor: colors.primaryEdge },
    photo: { ...StyleSheet.absoluteFillObject, backgroundColor: 'transparent' },
});
