export const setupScreens = <></>;
