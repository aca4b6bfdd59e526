import BottomSheet from '@gorhom/bottom-sheet';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderSignedIn } from '../../testing/render';
import { FilterSheet } from './FilterSheet';

jest.mock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    useBottomSheet: () => ({}),
    default: jest.fn(({ handleComponent: Handle, children }) => (
        <>
            <Handle />
            {children}
        </>
    )),
}));

configure({ asyncUtilTimeout: 20_000 });

async function openSheet(surface, filters = {}) {
    const onApply = jest.fn();
    await renderSignedIn(
        <FilterSheet surface={surface} filters={filters} onApply={onApply} onClose={jest.fn()} />,
        {
            'GET /catalog': () => ({
                categories: [{ key: 'trades', icon: 'hammer', labels: { en: 'Trades' } }],
                rates: { perUsd: { KES: 130 } },
            }),
        },
    );
    await screen.findByLabelText('Lowest amount');
    return function apply() {
        fireEvent.press(screen.getByTestId('apply-filters'));
        return onApply.mock.lastCall[0];
    };
}

test('the sheet leaves sideways drags to the sliders, and its controls to the screen reader', async () => {
    await openSheet('showcase');
    expect(BottomSheet.mock.lastCall[0]).toMatchObject({
        accessible: false,
        enableContentPanningGesture: false,
        activeOffsetY: expect.any(Array),
        failOffsetX: expect.any(Array),
    });
    expect(screen.getByLabelText('Close')).toBeTruthy();
});

test('a screen reader hears and moves a slider, also from a value between stops', async () => {
    const apply = await openSheet('showcase', { distance: 12, q: 'sofa' });
    const distance = screen.getByLabelText('Distance');
    expect(distance).toHaveAccessibilityValue({ text: /Within 12\skm/ });
    fireEvent(distance, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(apply()).toEqual({ distance: 15, q: 'sofa' });
});

test('a dragged thumb stops at the other one', async () => {
    const apply = await openSheet('showcase', { priceMax: 1000, currency: 'KES' });
    fireEvent(screen.getByTestId('price-slider'), 'layout', {
        nativeEvent: { layout: { width: 344 } },
    });
    await act(() => new Promise(setImmediate));
    await act(async () =>
        fireGestureHandler(getByGestureTestId('price-slider'), [
            { state: State.BEGAN, x: 22 },
            { state: State.ACTIVE, x: 30 },
            { x: 300 },
            { state: State.END, x: 300 },
        ]),
    );
    expect(apply()).toEqual({ priceMin: 1000, priceMax: 1000, currency: 'KES' });
});

test('a board shows only its own criteria, without counts', async () => {
    await openSheet('jobsGlobal');
    expect(screen.getByText('Pay')).toBeTruthy();
    expect(screen.getByLabelText('Trades')).toBeTruthy();
    expect(screen.getByLabelText('Show results')).toBeTruthy();
    expect(screen.queryByText(/Distance|Rating|Experience|Verified/)).toBeNull();
});
