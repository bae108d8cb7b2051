import { Stack } from '@mantine/core';
import MenuNeeded from '../menu/MenuNeeded';
import offerableItems from '../menu/offerableItems';
import NewOffer from './NewOffer';
import QuietHoursCard from './QuietHoursCard';
import RepeatOffer from './RepeatOffer';

// The ways to start an offer, quickest first.
export default function OfferChoices({ shop }) {
  if (offerableItems(shop).length === 0) return <MenuNeeded shop={shop} />;

  return (
    <Stack gap="sm">
      <RepeatOffer shop={shop} />
      <NewOffer shop={shop} />
      <QuietHoursCard shop={shop} />
    </Stack>
  );
}
