import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import Card from '../Card';
import Row from '../layout/Row';
import FoldedText from '../FoldedText';
import Tag from '../Tag';
import Text from '../Text';
import { colors, radii } from '../themes';

export default function ProblemCard({ problem }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card testID="problem-card">
      <Row style={styles.heading}>
        <View style={styles.words}>
          <Text bold>{t(`problem.kinds.${problem.kind}`)}</Text>
          <Text size="small" color="quiet">
            {format.facts(problem.shopName, format.age(problem.createdAt))}
          </Text>
        </View>
        <Tag tone={problem.answer ? 'good' : 'warm'}>
          {problem.answer ? t('help.answered') : t('help.waiting')}
        </Tag>
      </Row>
      {problem.text && <FoldedText text={problem.text} />}
      {problem.answer && (
        <View style={styles.answer}>
          <Text bold size="caption" color="link">
            {format.facts(t('help.answer'), format.age(problem.answeredAt))}
          </Text>
          <Text selectable size="small">
            {problem.answer}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  words: { flex: 1 },
  answer: { gap: 4, padding: 12, borderRadius: radii.photo, backgroundColor: colors.cream },
});
