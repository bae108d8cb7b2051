import { useTranslation } from 'react-i18next';
import FoldedText from '../../../shared/components/FoldedText';
import QueryState from '../../../shared/components/QueryState';
import { formatDateAndTime, formatWon, joinFacts } from '../../../shared/config/format';
import { useProblem } from '../../api/problems';
import SubjectActivity from '../activity/SubjectActivity';
import Detail from '../lists/Detail';
import DetailSection from '../lists/DetailSection';
import Facts from '../lists/Facts';
import Quote from '../lists/Quote';
import TextLink from '../lists/TextLink';
import AnswerButton from './AnswerButton';
import ProblemList from './ProblemList';

export default function ProblemDetail({ id }) {
  const { t } = useTranslation();

  return (
    <QueryState query={useProblem(id)}>
      {(problem) => (
        <Detail
          title={t(`problems.kinds.${problem.kind}`)}
          actions={<AnswerButton problem={problem} />}
        >
          {problem.text && <FoldedText size="md">{problem.text}</FoldedText>}
          {problem.answer && <Quote label={t('problems.answer')}>{problem.answer}</Quote>}
          <ProblemFacts problem={problem} />
          <DetailSection title={t('problems.others')}>
            <ProblemList shopId={problem.shopId} exceptId={id} emptyText={t('problems.noOthers')} />
          </DetailSection>
          <SubjectActivity subjectId={problem.id} />
        </Detail>
      )}
    </QueryState>
  );
}

function ProblemFacts({ problem: { shopId, shopName, customer, visit, createdAt } }) {
  const { t } = useTranslation();
  const shopLink = <TextLink to={`/shops/${shopId}`}>{shopName}</TextLink>;
  const customerLink = customer && (
    <TextLink to={`/accounts/${customer.id}`}>{customer.displayName}</TextLink>
  );

  function describeVisit({ serviceItemName, priceKrw, code, verifiedAt }) {
    const item = `${serviceItemName} ${formatWon(priceKrw)}`;
    return joinFacts(item, t('problems.code', { code }), formatDateAndTime(verifiedAt));
  }

  // Version 1.0 didn't store who marked a visit.
  function describeReceipt({ status, redeemedBy, redeemedAt }) {
    if (status !== 'redeemed') return t(`problems.unmarked.${status}`);
    return joinFacts(
      t(`problems.markedBy.${redeemedBy ?? 'unknown'}`),
      formatDateAndTime(redeemedAt),
    );
  }

  return (
    <Facts
      facts={[
        [t('problems.shop'), shopLink],
        [t('problems.customer'), customerLink ?? t('problems.deletedAccount')],
        [t('problems.reported'), formatDateAndTime(createdAt)],
        [t('problems.visit'), visit ? describeVisit(visit) : t('problems.noVisit')],
        [t('problems.marked'), visit && describeReceipt(visit)],
      ]}
    />
  );
}
