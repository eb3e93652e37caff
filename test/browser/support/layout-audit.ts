/** Runs in the page, so it uses nothing outside its own body. */
function findLayoutFaults() {
  const MIN_TARGET_SIZE = 44;
  const MAX_UNBROKEN_WORD_LENGTH = 24;
  const CONTROL_SELECTOR = 'a, button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab]';
  const UNFORMATTED_TEXT_PATTERN = /{{|\b(undefined|null|NaN|Invalid Date)\b|\[object |^[a-z]+([A-Z]|_[a-z])\w*$/;

  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const isVisible = (element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const listAncestors = (element) => (element ? [element, ...listAncestors(element.parentElement)] : []);
  const isScrollable = (overflow) => overflow === 'auto' || overflow === 'scroll';
  const getScroller = (element) =>
    listAncestors(element).find((ancestor) => isScrollable(getComputedStyle(ancestor).overflowY));
  const areIntersecting = (first, second) =>
    Math.min(first.right, second.right) > Math.max(first.left, second.left) &&
    Math.min(first.bottom, second.bottom) > Math.max(first.top, second.top);

  /** A line's box has spare room around its glyphs, and the space at its end hangs outside its parent. */
  function listLineBounds(node) {
    const range = new Range();
    range.selectNode(node);
    const inset = parseFloat(getComputedStyle(node.parentElement).fontSize) / 3;
    const clampingElement = listAncestors(node.parentElement).find(
      (ancestor) => getComputedStyle(ancestor).textOverflow === 'ellipsis',
    );
    const limits = clampingElement?.getBoundingClientRect() ?? { right: Infinity, bottom: Infinity };
    return [...range.getClientRects()]
      .map(({ left, right, top, bottom }) => ({
        left: left + inset,
        right: Math.min(right, limits.right) - inset,
        top: top + inset,
        bottom: bottom - inset,
      }))
      .filter(({ left, right, top }) => right > left && top < limits.bottom);
  }

  function listTexts() {
    const texts = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const { textContent: content, parentElement: element } = node;
      if (!content.trim() || !isVisible(element)) continue;
      texts.push({ node, content, element, lines: listLineBounds(node), scroller: getScroller(element) });
    }
    return texts;
  }

  function isOverflowing({ element, lines }, overflowProperty, startSide, endSide) {
    for (const ancestor of listAncestors(element)) {
      const style = getComputedStyle(ancestor);
      if (isScrollable(style[overflowProperty]) || ancestor === root) break;
      if (style.display === 'inline' || style.display === 'contents') continue;
      const bounds = ancestor.getBoundingClientRect();
      if (lines.some((line) => line[startSide] < bounds[startSide] || line[endSide] > bounds[endSide])) return true;
    }
    return false;
  }

  function hasBrokenWord({ node, content, lines }) {
    if (lines.length < 2) return false;
    return [...content.matchAll(/[^ \n–-]+/g)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top);
      return word.length <= MAX_UNBROKEN_WORD_LENGTH && new Set(lineTops).size > 1;
    });
  }

  function isSmallTarget(control) {
    const { width, height } = (control.closest('label') ?? control).getBoundingClientRect();
    return Math.round(Math.min(width, height)) < MIN_TARGET_SIZE;
  }

  /** Tests the position that the text has once its scroller is at its end. */
  function isUnderTabBar({ element, lines, scroller }) {
    const tabBar = root.querySelector('nav:has([role=tablist])');
    if (!tabBar || !isVisible(tabBar) || tabBar.contains(element)) return false;
    const remainingScroll = scroller ? scroller.scrollHeight - scroller.clientHeight - scroller.scrollTop : 0;
    return lines.some(({ bottom }) => bottom - remainingScroll > tabBar.getBoundingClientRect().top);
  }

  const texts = listTexts();
  const isOverlapping = (text) =>
    texts.some(
      (other) =>
        other !== text &&
        other.scroller === text.scroller &&
        text.lines.some((line) => other.lines.some((otherLine) => areIntersecting(line, otherLine))),
    );
  const describeTexts = (fault, hasFault) => texts.filter(hasFault).map(({ content }) => `${fault}: ${content}`);
  return [
    ...describeTexts('too wide', (text) => isOverflowing(text, 'overflowX', 'left', 'right')),
    ...describeTexts('too tall', (text) => isOverflowing(text, 'overflowY', 'top', 'bottom')),
    ...describeTexts('overlapping', isOverlapping),
    ...describeTexts('broken word', hasBrokenWord),
    ...describeTexts('under the tab bar', isUnderTabBar),
    ...describeTexts('unformatted', ({ content }) => UNFORMATTED_TEXT_PATTERN.test(content)),
    ...[...root.querySelectorAll(CONTROL_SELECTOR)]
      .filter((control) => isVisible(control) && !control.closest('[contenteditable]') && isSmallTarget(control))
      .map((control) => `small target: ${control.ariaLabel ?? control.textContent}`),
  ];
}

/**
 * Describes each text of the top dialog or the page that leaves its box, overlaps another, breaks inside a word or an
 * amount, cannot scroll clear of the tab bar or shows a key or a placeholder, and each control under 44 px. An ellipsis
 * or a scroller is deliberate.
 */
export function listLayoutFaults(page) {
  return page.evaluate(findLayoutFaults);
}
