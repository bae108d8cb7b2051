import { useTranslation } from 'react-i18next';
import useDevice from '../../hooks/useDevice';
import Icon from '../Icon';
import SettingsRow, { SettingsGroup } from '../settings/SettingsRow';
import { showToast } from '../Toasts';
import useLinks from '../useLinks';

const DOCUMENT_ICONS = {
  terms: 'file-document-outline',
  locationTerms: 'map-marker-outline',
  privacy: 'shield-check-outline',
};

function LinkRow(props) {
  return <SettingsRow accessory={<Icon name="open-in-new" size={20} color="quiet" />} {...props} />;
}

// The support page gives the contact too, so it stands in until `contact` has loaded.
export default function HelpLinks({ contact }) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { openDocument } = useLinks();
  const openApp = (url) => links.openPage(url).catch(() => showToast(t('help.noApp')));

  return (
    <>
      <SettingsGroup>
        {contact && (
          <LinkRow
            icon="email-outline"
            title={t('help.write')}
            detail={contact.email}
            onPress={() => openApp(`mailto:${contact.email}`)}
          />
        )}
        {contact?.phone && (
          <LinkRow
            icon="phone-outline"
            title={t('help.call')}
            detail={contact.phone}
            onPress={() => openApp(`tel:${contact.phone.replace(/[^+\d]/g, '')}`)}
          />
        )}
        <LinkRow
          icon="help-circle-outline"
          title={t('help.documents.support')}
          onPress={() => openDocument('support')}
        />
      </SettingsGroup>
      <SettingsGroup>
        {Object.entries(DOCUMENT_ICONS).map(([name, icon]) => (
          <LinkRow
            key={name}
            icon={icon}
            title={t(`help.documents.${name}`)}
            onPress={() => openDocument(name)}
          />
        ))}
      </SettingsGroup>
    </>
  );
}
