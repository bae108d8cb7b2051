import { splitGraphemes } from 'unicode-segmenter/grapheme';
import Halo from './Halo';
import Text from './Text';

export default function Avatar({ name, size }) {
  // A flag is two code points, and Hermes has no Intl.Segmenter to keep them together.
  const [initial] = splitGraphemes(name);
  return (
    <Halo size={size}>
      <Text aria-hidden bold size="large" color="link" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </Halo>
  );
}
