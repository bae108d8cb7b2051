import { Anchor } from '@mantine/core';
import { Link } from 'react-router';

// A link to another page of the console, inside a fact or a sentence.
export default function TextLink(props) {
  return <Anchor component={Link} inherit fw={700} {...props} />;
}
