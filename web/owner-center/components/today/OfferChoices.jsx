import { Stack } from '@mantine/core';
import MenuNeeded from '../menu/MenuNeeded';
import NewOffer from './NewOffer';
import QuietHoursLink from './QuietHoursLink';
import RepeatOffer from './RepeatOffer';

// The ways to start an offer, quickest first.
export default function OfferChoices({ shop }) {
  if (shop.menu.length === 0) return <MenuNeeded shop={shop} />;

  return (
    <Stack gap="sm">
      <RepeatOffer shop={shop} />
      <NewOffer shop={shop} />
      <QuietHoursLink shop={shop} />
    </Stack>
  );
}
