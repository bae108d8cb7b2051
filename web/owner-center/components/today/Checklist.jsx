import { Progress, Text, VisuallyHidden } from '@mantine/core';
import { mdiCheck, mdiChevronRight } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import Icon from '../../../shared/components/Icon';
import Section from '../../../shared/components/Section';
import { useStore } from '../../../shared/config/store';
import offerableItems from '../menu/offerableItems';
import classes from './Checklist.module.css';

// A shop is being set up until its first offer.
export function isSettingUp(shop) {
  return shop.lastSession === null;
}

// Leads a new shop to its first offer, and goes once that has started.
export default function Checklist({ shop }) {
  const { t } = useTranslation();
  const hasPrinted = useStore((state) => shop.id in state.printedPosters);

  const steps = [
    { name: 'register', isDone: true },
    { name: 'menu', isDone: offerableItems(shop).length > 0, to: 'menu' },
    shop.status === 'sentBack'
      ? { name: 'correction', isDone: false, to: 'details' }
      : { name: 'approval', isDone: shop.status === 'approved' },
    { name: 'poster', isDone: hasPrinted, to: 'poster' },
    { name: 'offer', isDone: false },
  ];
  const done = steps.filter((step) => step.isDone).length;
  const progress = t('checklist.progress', { done, total: steps.length });

  return (
    <Section title={t('checklist.title')}>
      <Progress value={(done / steps.length) * 100} radius="xl" aria-label={progress} />
      <Text size="xs" c="dimmed" mt={6}>
        {progress}
      </Text>
      <ol className={classes.steps}>
        {steps.map((step, index) => (
          <li key={step.name}>
            <Step {...step} number={index + 1} />
          </li>
        ))}
      </ol>
    </Section>
  );
}

function Step({ name, number, isDone, to }) {
  const { t } = useTranslation();
  const title = t(`checklist.${name}.title`);

  if (isDone) {
    return (
      <div className={classes.step}>
        <span className={classes.tick}>
          <Icon path={mdiCheck} size={18} />
        </span>
        <Text c="dimmed">
          {title} <VisuallyHidden>{t('checklist.done')}</VisuallyHidden>
        </Text>
      </div>
    );
  }

  const Row = to ? Link : 'div';
  return (
    <Row to={to} className={classes.step}>
      <span className={classes.number}>{number}</span>
      <div>
        <Text fw={700}>{title}</Text>
        <Text size="sm" c="dimmed">
          {t(`checklist.${name}.hint`)}
        </Text>
      </div>
      {to && <Icon path={mdiChevronRight} />}
    </Row>
  );
}
