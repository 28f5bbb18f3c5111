import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 700;

/** Whether the screen is too short for decoration. */
export const useIsCompact = () => useWindowDimensions().height < ROOMY_HEIGHT;
