import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useRegisterShop } from '../api/shops';
import Page from '../components/Page';
import ShopForm from '../components/shop/ShopForm';

export default function RegisterShopView() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const registerShop = useRegisterShop();

  return (
    <Page title={t('shop.registerTitle')} intro={t('shop.registerIntro')}>
      <ShopForm
        submitLabel={t('shop.register')}
        send={registerShop.send}
        onSent={(shop) => navigate(`/shops/${shop.id}`, { replace: true })}
      />
    </Page>
  );
}
