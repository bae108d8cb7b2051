import { useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import drawPoster from './drawPoster';
import classes from './PosterImage.module.css';

// The ref's `redraw(payload)` resolves with the picture's address once it is on the page.
export default function PosterImage({ kind, headline, payload, shopName, steps, ref }) {
  const { t } = useTranslation();
  const image = useRef(null);

  const show = useCallback(
    async (shownPayload) => {
      const element = image.current;
      const url = await drawPoster({ kind, headline, payload: shownPayload, shopName, steps });
      // Setting the same address again would interrupt a decode() that a print is waiting for.
      if (element.src !== url) element.src = url;
      return element;
    },
    [kind, headline, shopName, steps],
  );

  useEffect(() => {
    show(payload);
  }, [show, payload]);

  useImperativeHandle(ref, () => ({
    async redraw(currentPayload) {
      const element = await show(currentPayload);
      await element.decode();
      return element.src;
    },
  }));

  return (
    <figure className={classes.sheet}>
      <img ref={image} alt={t('poster.description', { headline, shopName })} />
    </figure>
  );
}
