import { Stack } from 'expo-router';
import { STACK_OPTIONS } from '../../components/shell/Gate';

export const unstable_settings = { anchor: 'welcome' };

export default function SignedOutLayout() {
    return <Stack screenOptions={STACK_OPTIONS} />;
}
