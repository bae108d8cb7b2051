import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import Page from '../../shared/components/Page';
import { useEditShop } from '../api/shops';
import useCurrentShop from '../components/frame/useCurrentShop';
import ShopForm from '../components/shop/ShopForm';

export default function ShopDetailsView() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const shop = useCurrentShop();
  const editShop = useEditShop(shop.id);

  return (
    <Page title={t('shop.detailsTitle')} intro={t('shop.detailsIntro')}>
      <ShopForm
        shop={shop}
        submitLabel={t('common.save')}
        send={editShop.send}
        onSent={() => navigate(`/shops/${shop.id}`)}
      />
    </Page>
  );
}
