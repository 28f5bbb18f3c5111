import { useSafeAreaFrame } from 'react-native-safe-area-context';

const ROOMY_HEIGHT = 700;

/** Whether the screen is too short for decoration. */
export const useIsCompact = () => useSafeAreaFrame().height < ROOMY_HEIGHT;
