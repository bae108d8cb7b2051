import Halo from './Halo';
import Text from './Text';

export default function Avatar({ name, size }) {
  const [initial] = name;
  return (
    <Halo size={size}>
      <Text aria-hidden bold size="large" color="link" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </Halo>
  );
}
