import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../Card';
import Icon from '../Icon';
import ShopSummary from '../shop/ShopSummary';
import { GUTTER } from '../themes';
import Touchable from '../Touchable';
import SwipeToRemove from './SwipeToRemove';

export default function BookmarkRow({ shop, onPress, onRemove }) {
  const { t } = useTranslation();
  return (
    <SwipeToRemove onRemove={onRemove}>
      {(isSwiping) => (
        <Card style={styles.card}>
          <Touchable
            testID="bookmark-row"
            accessibilityActions={[{ name: 'remove', label: t('shop.removeBookmark') }]}
            onAccessibilityAction={onRemove}
            disabled={isSwiping}
            onPress={onPress}
            style={styles.row}
          >
            <ShopSummary shop={shop} />
            <Icon name="chevron-right" color="quiet" />
          </Touchable>
        </Card>
      )}
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center', padding: GUTTER, paddingRight: 10 },
});
