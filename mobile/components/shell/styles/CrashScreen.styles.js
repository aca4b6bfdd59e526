import { StyleSheet } from 'react-native';
import { centered, colors } from '../../../constants/theme';

export const styles = StyleSheet.create({
    page: { ...centered, flex: 1, backgroundColor: colors.page },
});
