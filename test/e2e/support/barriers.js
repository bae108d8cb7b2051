import AxeBuilder from '@axe-core/playwright';

// Runs in the page. A chip or a checkbox is pressed by its label.
function findSmallControls() {
  const controls = document.querySelectorAll('a, button, input, select, textarea, input + label');
  return [...controls]
    .map((control) => (control.type === 'checkbox' ? control.labels[0] : control))
    .filter((control) =>
      control.checkVisibility({ visibilityProperty: true, opacityProperty: true }),
    )
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
    .map((control) => `under 44 px: ${control.outerHTML}`);
}

function scrollsSideways() {
  return document.documentElement.scrollWidth > document.documentElement.clientWidth;
}

// What axe finds, and sideways scrolling.
export async function findBarriers(page) {
  // The legacy mode spares a second page, which axe needs only for frames from other sites.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  const fromAxe = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  return (await page.evaluate(scrollsSideways)) ? [...fromAxe, 'it scrolls sideways'] : fromAxe;
}

// The same, and any target too small for a thumb.
export async function findBarriersToTouch(page) {
  return [...(await findBarriers(page)), ...(await page.evaluate(findSmallControls))];
}
