export const statisticsScreens = <></>;
