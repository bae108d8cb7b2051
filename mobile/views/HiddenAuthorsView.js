import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHiddenAuthors, useUnhideAuthor } from '../api/reviews';
import Avatar from '../components/Avatar';
import Card from '../components/Card';
import Header from '../components/layout/Header';
import Row from '../components/layout/Row';
import Screen from '../components/layout/Screen';
import LinkButton from '../components/LinkButton';
import useConfirm from '../components/modals/useConfirm';
import EmptyState from '../components/states/EmptyState';
import QueryList from '../components/states/QueryList';
import Text from '../components/Text';
import { useErrorToast } from '../components/Toasts';

function AuthorRow({ author: { id, displayName: author } }) {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const confirm = useConfirm();
  const unhiding = useUnhideAuthor(id);

  // It asks first, because only another report would hide the author again.
  async function unhide() {
    const isConfirmed = await confirm({
      title: t('hiddenAuthors.question', { author }),
      message: t('hiddenAuthors.reportedStay'),
      confirmLabel: t('hiddenAuthors.unhide'),
    });
    if (isConfirmed) unhiding.mutateAsync().catch(showError);
  }

  return (
    <Card testID="hidden-author">
      <Row>
        <Avatar name={author} size={44} />
        <Text bold style={styles.name}>
          {author}
        </Text>
        <LinkButton
          title={t('hiddenAuthors.unhide')}
          aria-label={t('hiddenAuthors.unhideAuthor', { author })}
          color={unhiding.isPending ? 'quiet' : 'link'}
          disabled={unhiding.isPending}
          onPress={unhide}
        />
      </Row>
    </Card>
  );
}

export default function HiddenAuthorsView() {
  const { t } = useTranslation();
  const authors = useHiddenAuthors();

  return (
    <Screen fill="ground">
      <Header title={t('hiddenAuthors.title')} />
      <QueryList
        query={authors}
        empty={
          <EmptyState
            icon="eye-off-outline"
            message={t('hiddenAuthors.empty')}
            hint={t('hiddenAuthors.emptyHint')}
          />
        }
        renderItem={({ item }) => <AuthorRow author={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
