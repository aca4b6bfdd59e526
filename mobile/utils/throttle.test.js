import { throttle } from './throttle';

test('calls during slow work become one more run, after it and the pause', async () => {
    jest.useFakeTimers();
    const work = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 5000)));
    const call = throttle(work, 1000);
    [1, 2, 3].forEach(() => call());
    await jest.advanceTimersByTimeAsync(5999);
    expect(work).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(work).toHaveBeenCalledTimes(2);
});
