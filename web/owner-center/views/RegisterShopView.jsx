import { useTranslation } from 'react-i18next';
import { useLocation, useNavigate } from 'react-router';
import Page from '../../shared/components/Page';
import { useRegisterShop } from '../api/shops';
import ShopForm from '../components/shop/ShopForm';

export default function RegisterShopView() {
  const { t } = useTranslation();
  const location = useLocation();
  const navigate = useNavigate();
  const registerShop = useRegisterShop();

  // The key lets "Register another shop" open a new form from this page too.
  return (
    <Page title={t('shop.registerTitle')} intro={t('shop.registerIntro')}>
      <ShopForm
        key={location.key}
        submitLabel={t('shop.register')}
        send={registerShop.send}
        onSent={(shop) => navigate(`/shops/${shop.id}`, { replace: true })}
      />
    </Page>
  );
}
