import { countCharacters } from '@hanip/rules';
import { QRCodeSVG } from 'qrcode.react';
import { Trans, useTranslation } from 'react-i18next';
import Wordmark from '../../../shared/components/Wordmark';
import classes from './Poster.module.css';

const SHORT_NAME_LENGTH = 24;
// The blank border, in modules, that the QR standard asks for.
const QUIET_ZONE = 4;

export default function Poster({ shopName, payload, language }) {
  const { t } = useTranslation('translation', { lng: language });
  const isNameShort = countCharacters(shopName) <= SHORT_NAME_LENGTH;

  return (
    <figure className={classes.sheet} lang={language}>
      <div className={classes.poster}>
        <Wordmark size="8cqh" withPin />
        <p className={classes.headline}>{t('poster.headline')}</p>
        <div className={classes.card}>
          <QRCodeSVG
            value={payload}
            level="M"
            marginSize={QUIET_ZONE}
            title={t('poster.code')}
            className={classes.code}
          />
          <p className={isNameShort ? classes.name : classes.longName}>{shopName}</p>
        </div>
        <p className={classes.steps}>
          <Trans t={t} i18nKey="poster.steps" />
        </p>
      </div>
    </figure>
  );
}
