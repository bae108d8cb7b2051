import { Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../config/format';

// Takes the focus when its page opens, which is how a screen reader learns of the new page.
export default function PageTitle({ children: title, ...props }) {
  const { t } = useTranslation();
  const heading = useRef(null);

  useDocumentTitle(joinFacts(title, t('frame.fullName')));
  useEffect(() => {
    heading.current.focus({ preventScroll: true });
  }, []);

  return (
    <Title ref={heading} tabIndex={-1} style={{ outline: 'none' }} {...props}>
      {title}
    </Title>
  );
}
