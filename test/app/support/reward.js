import { MINUTE_MS } from '@hanip/rules';
import { Dimensions } from 'react-native';
import { ago } from './clock';
import { customer, records } from './world';

export function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

// Gives a visit that was verified 10 minutes ago.
export function prepareReward() {
  // React Native's mock starts at 2, and Reward has another layout for large text.
  setFontScale(1);
  const verifiedAt = ago(10 * MINUTE_MS);
  return records.addVisit(customer, records.addOfferingShop(), { code: '0482', verifiedAt });
}
