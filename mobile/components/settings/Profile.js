import { formatPhone } from '@hanip/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../Avatar';
import IconButton from '../IconButton';
import Row from '../layout/Row';
import NameDialog from './NameDialog';
import Text from '../Text';

export default function Profile({ user }) {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <Row>
        <Avatar name={user.displayName} size={56} />
        <View style={styles.words}>
          <Text bold size="large" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text size="small" color="quiet" numberOfLines={1} ellipsizeMode="middle">
            {user.email ?? formatPhone(user.phone)}
          </Text>
        </View>
        <IconButton
          icon="pencil-outline"
          label={t('settings.changeName')}
          color="quiet"
          fill="white"
          onPress={() => setIsRenaming(true)}
          style={styles.edit}
        />
      </Row>
      {isRenaming && (
        <NameDialog displayName={user.displayName} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  edit: { marginHorizontal: -8 },
});
