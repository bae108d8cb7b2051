import { useTranslation } from 'react-i18next';
import FoldedText from '../../../shared/components/FoldedText';
import Tag from '../../../shared/components/Tag';
import { formatDateAndTime, joinFacts } from '../../../shared/config/format';
import DetailSection from '../lists/DetailSection';
import classes from '../lists/lists.module.css';
import TextLink from '../lists/TextLink';

export default function Reports({ reports }) {
  const { t } = useTranslation();

  return (
    <DetailSection title={t('reviews.reports')}>
      <ul className={classes.items}>
        {reports.map(({ reporter, reason, note, settled, reportedAt }) => (
          <li key={reporter.id} className={classes.fact}>
            <div>
              <Tag tone={settled ? 'quiet' : 'bad'}>{t(`reviews.reasons.${reason}`)}</Tag>
            </div>
            <div>
              <TextLink to={`/accounts/${reporter.id}`}>{reporter.displayName}</TextLink>
              {' · '}
              {joinFacts(
                t(`reviews.reporters.${reporter.role}`),
                reportedAt && formatDateAndTime(reportedAt),
                settled && t('reviews.settled'),
              )}
              {note && <FoldedText>“{note}”</FoldedText>}
            </div>
          </li>
        ))}
      </ul>
    </DetailSection>
  );
}
