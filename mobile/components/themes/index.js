import { DefaultTheme } from '@react-navigation/native';
import { colors } from './colors';

export * from './categoryIcons';
export * from './colors';
export * from './shapes';
export * from './type';

export const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.orange, background: colors.white },
};
