import { useWindowDimensions } from 'react-native';

const SHORT_HEIGHT = 700;

// On a short phone, pictures give way so that the main action stays in view.
export default function useIsShortScreen() {
  return useWindowDimensions().height < SHORT_HEIGHT;
}
