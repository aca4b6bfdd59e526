import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    buttons: { alignSelf: 'stretch' },
    button: { flexGrow: 1 },
});
