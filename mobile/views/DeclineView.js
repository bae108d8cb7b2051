import { useTranslation } from 'react-i18next';
import Card from '../components/Card';
import Explanation from '../components/Explanation';
import Header from '../components/layout/Header';
import Screen from '../components/layout/Screen';
import ScrollingBody from '../components/layout/ScrollingBody';
import WaysOut from '../components/settings/WaysOut';

export default function DeclineView() {
  const { t } = useTranslation();
  return (
    <Screen fill="ground">
      <Header title={t('decline.title')} />
      <ScrollingBody>
        <Card>
          <Explanation
            icon="file-document-outline"
            title={t('decline.reasonTitle')}
            detail={t('decline.reason')}
          />
        </Card>
        <WaysOut />
      </ScrollingBody>
    </Screen>
  );
}
