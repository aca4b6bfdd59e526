export function useBackButton() {}
