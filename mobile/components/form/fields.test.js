import { profileChanges } from '@expert-market/domain/profiles';
import { screen, userEvent } from '@testing-library/react-native';
import { useSaveForm } from '../../hooks/useSaveForm';
import { renderSignedIn } from '../../testing/render';
import { AmountField, SubmitButton } from '.';

function PriceForm({ save }) {
    const form = useSaveForm({ schema: profileChanges, defaultValues: { priceMin: null }, save });
    return (
        <>
            <AmountField form={form} name="priceMin" label="Price" />
            <SubmitButton form={form} />
        </>
    );
}

async function submitPrice(typed, save) {
    await renderSignedIn(<PriceForm save={save} />);
    await userEvent.type(screen.getByLabelText('Price'), typed);
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('an ambiguous amount is not sent, and its cause is named', async () => {
    const save = jest.fn();
    await submitPrice('1.500', save);
    expect(await screen.findByText(/Thousands or decimals/)).toBeVisible();
    expect(save).not.toHaveBeenCalled();
});

test('the note of a failed try leaves once the form is edited', async () => {
    await submitPrice('1.500', jest.fn());
    expect(await screen.findByText('Check the fields marked in red.')).toBeVisible();
    await userEvent.clear(screen.getByLabelText('Price'));
    expect(screen.queryByText('Check the fields marked in red.')).toBeNull();
});

test('a failed save keeps what was typed, and its retry is the same write', async () => {
    const save = jest.fn().mockRejectedValueOnce({ code: 'OFFLINE' });
    await submitPrice('KSh 2,000/=', save);
    await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('KSh 2,000/=');
    const first = [{ priceMin: 2000 }, { idempotencyKey: expect.any(String) }];
    expect(save.mock.calls).toEqual([first, save.mock.calls[0]]);
});
