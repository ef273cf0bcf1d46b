import axe from 'axe-core';

const MIN_TOUCH_SIZE = 48;

/** Runs in the page. */
async function listAxeViolations(root) {
  const { violations } = await window.axe.run(root, { resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Runs in the page. */
function listControlViolations(root, minSize) {
  const isScrollArea = (element) => getComputedStyle(element).overflowY === 'auto' && !element.matches('textarea');
  const controls = [...root.querySelectorAll('button, input, textarea, [tabindex="0"]')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]') && !isScrollArea(element),
  );

  return controls.flatMap((control) => {
    const name = control.ariaLabel ?? control.textContent;
    const { offsetWidth: width, offsetHeight: height } = control;
    return [
      !control.matches('[role], input, textarea') && `"${name}" has no role`,
      !/[\p{L}\d]/u.test(name) && `${control.outerHTML} has no label`,
      Math.min(width, height) < minSize && `"${name}" has a target of ${width} × ${height}`,
    ].filter(Boolean);
  });
}

/** Describes each violation in the top sheet of `page` or, without one, in its screen. Nothing under a sheet is reachable. */
export async function listAccessibilityViolations(page) {
  if (await page.evaluate(() => !window.axe)) {
    await page.addScriptTag({ content: axe.source });
  }
  const root = page.locator('#root, [role="dialog"]').last();
  return [...(await root.evaluate(listAxeViolations)), ...(await root.evaluate(listControlViolations, MIN_TOUCH_SIZE))];
}
