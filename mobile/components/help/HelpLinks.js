import { useTranslation } from 'react-i18next';
import { LinkRow, SettingsGroup } from '../settings/SettingsRow';
import useLinks from '../useLinks';

const DOCUMENT_ICONS = {
  terms: 'file-document-outline',
  locationTerms: 'map-marker-outline',
  privacy: 'shield-check-outline',
};

// The support page gives the contact too, so it stands in until `contact` has loaded.
export default function HelpLinks({ contact }) {
  const { t } = useTranslation();
  const { call, openDocument, writeTo } = useLinks();

  return (
    <>
      <SettingsGroup>
        {contact && (
          <LinkRow
            icon="email-outline"
            title={t('help.write')}
            detail={contact.email}
            onPress={() => writeTo(contact.email)}
          />
        )}
        {contact?.phone && (
          <LinkRow
            icon="phone-outline"
            title={t('help.call')}
            detail={contact.phone}
            onPress={() => call(contact.phone)}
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
