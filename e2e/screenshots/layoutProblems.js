/** Runs in the page, so it cannot use anything outside itself. */
function inspectLayout(root) {
  const TOLERANCE = 1.5;
  const MIN_SCROLL_AREA_HEIGHT = 110;
  // A longer word or text is user input, which may be broken or truncated.
  const MAX_WORD_LENGTH = 18;
  const MAX_LABEL_LENGTH = 60;
  const ICON_GLYPH = /\p{Private_Use}/u;
  const TRANSLATION_KEY = /^[a-z]\w+(\.\w+)+$|{{|\bundefined\b|\bNaN\b/;

  const isScrollArea = (element) => /auto|scroll/.test(getComputedStyle(element).overflow);

  function hasVisibleEdge(element) {
    const { overflow, backgroundColor, backgroundImage, borderLeftWidth } = getComputedStyle(element);
    return (
      overflow !== 'visible' ||
      backgroundColor !== 'rgba(0, 0, 0, 0)' ||
      backgroundImage !== 'none' ||
      borderLeftWidth !== '0px'
    );
  }

  /** Returns the ancestors up to the element's layer: a scroll area, an overlay such as a toast, or the root. */
  function listContainers({ parentElement }) {
    const isLast =
      parentElement === root || isScrollArea(parentElement) || getComputedStyle(parentElement).position === 'absolute';
    return isLast ? [parentElement] : [parentElement, ...listContainers(parentElement)];
  }

  function isOverflowing({ box }, container) {
    const { left, right, top, bottom } = container.getBoundingClientRect();
    const { overflowX, overflowY } = getComputedStyle(container);
    return (
      (overflowX !== 'auto' && Math.max(left - box.left, box.right - right) > TOLERANCE) ||
      (overflowY !== 'auto' && Math.max(top - box.top, box.bottom - bottom) > TOLERANCE)
    );
  }

  function isOverlapping({ box, containers }, other) {
    const width = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
    const height = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
    return containers.at(-1) === other.containers.at(-1) && Math.min(width, height) > TOLERANCE;
  }

  function findBrokenWord({ firstChild: textNode }) {
    return [...textNode.data.matchAll(/[^\s/-]+/g)].find(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      return word.length <= MAX_WORD_LENGTH && new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    })?.[0];
  }

  function measureText(element) {
    const range = new Range();
    range.selectNodeContents(element);
    const isTruncated =
      getComputedStyle(element).overflow !== 'visible' &&
      (element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight * 1.2);
    const { left, right } = (isTruncated ? element : range).getBoundingClientRect();
    const { top, bottom } = element.getBoundingClientRect();
    const box = { left, right, top, bottom };
    return { element, content: element.textContent, box, isTruncated, containers: listContainers(element) };
  }

  function listTextProblems(text, index, texts) {
    const { element, content, containers, isTruncated } = text;
    const overlappedText = texts.slice(index + 1).find((other) => isOverlapping(text, other));
    const brokenWord = !isTruncated && findBrokenWord(element);
    const name = ICON_GLYPH.test(content) ? 'An icon' : `"${content.slice(0, 40)}"`;
    return [
      containers.filter(hasVisibleEdge).some((container) => isOverflowing(text, container)) && `${name} overflows`,
      overlappedText && `${name} overlaps "${overlappedText.content.slice(0, 40)}"`,
      brokenWord && `${name} breaks inside "${brokenWord}"`,
      isTruncated && content.length <= MAX_LABEL_LENGTH && `${name} is truncated`,
      TRANSLATION_KEY.test(content) && `${name} is not translated`,
    ].filter(Boolean);
  }

  // A map clips its markers on purpose, and a tab that is not selected stays in the document.
  const elements = [...root.querySelectorAll(':not(span)')].filter(
    (element) =>
      element.checkVisibility() && !element.parentElement.closest('[data-testid="map"], [aria-hidden="true"]'),
  );
  const texts = elements.filter(
    ({ firstChild }) => firstChild?.data?.trim() && !firstChild.parentElement.matches('textarea'),
  );
  const undersizedAreas = elements
    .filter(isScrollArea)
    .filter((area) => !area.matches('textarea'))
    .filter(({ clientHeight, scrollHeight }) => clientHeight < Math.min(scrollHeight, MIN_SCROLL_AREA_HEIGHT));

  return [
    ...texts.map(measureText).flatMap(listTextProblems),
    ...undersizedAreas.map(({ clientHeight }) => `A scroll area is only ${clientHeight} dp high`),
  ];
}

/** Describes the clipped, overlapping, broken and untranslated text in the top sheet or the screen of `page`. */
export function listLayoutProblems(page) {
  return page.locator('#root, [role="dialog"]').last().evaluate(inspectLayout);
}
