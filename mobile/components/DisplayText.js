import { StyleSheet } from 'react-native';
import Text from './Text';
import { DISPLAY_FONT, displaySizes } from './themes';

const HANGUL = /[가-힣]/;

// Titles and big numbers. Kanit has no Hangul, so Korean is set in the system's bold instead.
export default function DisplayText({ size = 'medium', style, children, ...props }) {
  const isKorean = HANGUL.test(children);
  return (
    <Text
      bold={isKorean}
      maxFontSizeMultiplier={1.3}
      style={[displaySizes[size], !isKorean && styles.kanit, style]}
      {...props}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  kanit: { fontFamily: DISPLAY_FONT },
});
