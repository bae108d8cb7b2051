import { useTranslation } from 'react-i18next';
import Card from '../components/Card';
import Explanation from '../components/Explanation';
import Header from '../components/layout/Header';
import Screen from '../components/layout/Screen';
import ScrollingBody from '../components/layout/ScrollingBody';

const TOPIC_ICONS = {
  account: 'account-outline',
  visits: 'qrcode-scan',
  location: 'map-marker-outline',
  reviews: 'star-outline',
  alerts: 'bell-outline',
  deletion: 'trash-can-outline',
};

export default function PrivacyView() {
  const { t } = useTranslation();
  return (
    <Screen fill="ground">
      <Header title={t('privacy.shortTitle')} />
      <ScrollingBody>
        {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
          <Card key={topic}>
            <Explanation
              icon={icon}
              title={t(`privacy.${topic}.title`)}
              detail={t(`privacy.${topic}.detail`)}
            />
          </Card>
        ))}
      </ScrollingBody>
    </Screen>
  );
}
