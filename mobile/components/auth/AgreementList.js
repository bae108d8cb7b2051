import { DOCUMENT_PATHS, REQUIRED_CONSENTS } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../themes';
import Agreement from './Agreement';

const KINDS = [...REQUIRED_CONSENTS.customer, 'notifyEnabled', 'nightAlerts'];

export function everyChoice(agreed) {
  return Object.fromEntries(KINDS.map((kind) => [kind, agreed]));
}

export default function AgreementList({ choices, onChange }) {
  const { t } = useTranslation();
  const { notifyEnabled, nightAlerts } = choices;
  const hasAll = KINDS.every((kind) => choices[kind]);
  const change = (changes) => onChange({ ...choices, ...changes });

  return (
    <View>
      <Agreement
        bold
        title={t('agreements.all')}
        checked={hasAll}
        onPress={() => change(everyChoice(!hasAll))}
        style={styles.all}
      />
      {REQUIRED_CONSENTS.customer.map((kind) => (
        <Agreement
          key={kind}
          title={t(`agreements.kinds.${kind}`)}
          note={t('agreements.required')}
          documentName={kind in DOCUMENT_PATHS && kind}
          checked={choices[kind]}
          onPress={() => change({ [kind]: !choices[kind] })}
        />
      ))}
      <Agreement
        title={t('agreements.kinds.notifyEnabled')}
        note={t('agreements.optional')}
        checked={notifyEnabled}
        onPress={() => change({ notifyEnabled: !notifyEnabled, nightAlerts: false })}
      />
      <Agreement
        title={t('agreements.kinds.nightAlerts')}
        note={t('agreements.optional')}
        checked={nightAlerts}
        onPress={() => change({ notifyEnabled: true, nightAlerts: !nightAlerts })}
        style={styles.night}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  all: { minHeight: 56, marginBottom: 8, borderRadius: radii.card, backgroundColor: colors.cream },
  night: { marginLeft: 36 },
});
