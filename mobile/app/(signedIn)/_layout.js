import { Stack } from 'expo-router';
import { Fragment } from 'react';
import { STACK_OPTIONS } from '../../components/shell/Gate';
import { SignedInServices } from '../../components/shell/SignedInServices';
import { useUser } from '../../stores/session';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
    return (
        <Fragment key={useUser().id}>
            <SignedInServices />
            <Stack screenOptions={STACK_OPTIONS} />
        </Fragment>
    );
}
