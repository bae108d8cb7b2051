import { StyleSheet, View } from 'react-native';
import { useShop } from '../../api/shops';
import { NextOfferCard } from '../shop/OfferCard';
import ProblemPanel from './ProblemPanel';

// Says that the offer is over, and when the shop's next one is.
export default function EndedPanel({ problem, ...props }) {
  const { data: shop } = useShop(problem.shopId);

  return (
    <ProblemPanel problem={problem} {...props}>
      {shop?.next && (
        <View style={styles.next}>
          <NextOfferCard shop={shop} />
        </View>
      )}
    </ProblemPanel>
  );
}

const styles = StyleSheet.create({
  next: { marginTop: 8 },
});
