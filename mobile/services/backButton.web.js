export const onBackButton = () => undefined;
