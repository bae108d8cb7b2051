import { shopLink } from '@hanip/rules';
import { setControl, useControls } from '../stand-ins/controls';

// Stands for a chat in which a friend has sent the shop where you stand.
export default function LinkControls() {
  const { siteUrl, shopId } = useControls();
  const link = shopLink(siteUrl, shopId);

  return (
    <fieldset disabled={!shopId}>
      <legend>A link to this shop</legend>
      <button onClick={() => setControl('tappedLink', link)}>Follow it in the app</button>
      <button onClick={() => window.open(link)}>Follow it in a browser</button>
    </fieldset>
  );
}
