// Imported one by one: either package's index would put all of its fonts in the app.
import { Kanit_600SemiBold } from '@expo-google-fonts/kanit/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const DISPLAY_FONT = 'Kanit_600SemiBold';

export const fontFiles = { [DISPLAY_FONT]: Kanit_600SemiBold, ...MaterialCommunityIcons.font };

export const textSizes = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  large: { fontSize: 18, lineHeight: 24 },
  header: { fontSize: 20, lineHeight: 26 },
};

export const displaySizes = {
  tiny: { fontSize: 20, lineHeight: 26 },
  small: { fontSize: 24, lineHeight: 32 },
  medium: { fontSize: 28, lineHeight: 38 },
  large: { fontSize: 34, lineHeight: 44 },
  huge: { fontSize: 44, lineHeight: 58 },
  wordmark: { fontSize: 52, lineHeight: 68 },
};
