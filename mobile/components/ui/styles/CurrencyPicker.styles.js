import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    opener: { alignSelf: 'flex-start' },
});
