import { useWindowDimensions } from 'react-native';

/** How much larger than usual the person has asked for text to be. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
