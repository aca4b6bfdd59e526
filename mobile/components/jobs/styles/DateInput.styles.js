import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    bare: { boxSizing: 'border-box', borderWidth: 0, backgroundColor: 'transparent' },
});
