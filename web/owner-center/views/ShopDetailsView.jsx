import { Fieldset } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import Page from '../../shared/components/Page';
import { useCloseShop } from '../api/closing';
import { useEditShop } from '../api/shops';
import FinalStep from '../components/account/FinalStep';
import useCurrentShop from '../components/frame/useCurrentShop';
import CannotOfferNotice, { isSuspended } from '../components/shop/CannotOfferNotice';
import ShopForm from '../components/shop/ShopForm';

export default function ShopDetailsView() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const shop = useCurrentShop();
  const editShop = useEditShop(shop.id);
  const closeShop = useCloseShop(shop.id);

  return (
    <Page title={t('shop.detailsTitle')} intro={t('shop.detailsIntro')}>
      {isSuspended(shop) && <CannotOfferNotice shop={shop} />}
      <Fieldset variant="unstyled" miw={0} disabled={isSuspended(shop)}>
        <ShopForm
          shop={shop}
          submitLabel={t('common.save')}
          send={editShop.send}
          onSent={() => navigate(`/shops/${shop.id}`)}
        />
      </Fieldset>
      <FinalStep
        textsKey="closing.shop"
        shops={[shop]}
        isPending={closeShop.isPending}
        onConfirm={closeShop.sendOrToast}
      />
    </Page>
  );
}
