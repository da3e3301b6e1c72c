import { useWindowDimensions } from 'react-native';

/** How much the reader has enlarged text, up to the 200% that the app follows. */
export const useTextScale = (): number => Math.min(2, useWindowDimensions().fontScale);
