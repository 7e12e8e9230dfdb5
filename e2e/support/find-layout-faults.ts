/** Runs in the page. Returns one message for each clipped or overflowing text and each undersized control. */
export function findLayoutFaults() {
  const MIN_TOUCH_SIZE = 44;
  const TOLERANCE = 1;
  const CONTROL_SELECTOR =
    '[role=button], [role=radio], [role=switch], [role=slider], [role=tab], input, textarea';

  function getRangeOf(textNode, start = 0, end = textNode.length) {
    const range = document.createRange();
    range.setStart(textNode, start);
    range.setEnd(textNode, end);
    return range;
  }

  /** Excludes the spaces at line ends, which may extend past the box. */
  function getWordRanges(textNode, pattern) {
    return [...textNode.data.matchAll(pattern)].map((match) =>
      getRangeOf(textNode, match.index, match.index + match[0].length),
    );
  }

  /** Whether `element` leaves an ancestor along one axis, up to the first ancestor that scrolls along it. */
  function overflowsAncestor(element, [startEdge, endEdge], overflowProperty) {
    const bounds = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor !== null; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      if (['auto', 'scroll'].includes(style[overflowProperty])) return false;
      if (style.display === 'contents') continue;
      const limits = ancestor.getBoundingClientRect();
      if (bounds[startEdge] < limits[startEdge] - TOLERANCE || bounds[endEdge] > limits[endEdge] + TOLERANCE)
        return true;
      // A sheet, toast or swiped row is placed outside its parent's box on purpose.
      if (style.position === 'absolute' || !new DOMMatrix(style.transform).isIdentity) return false;
    }
    return false;
  }

  /** The tile keyboard extends into the screen padding on purpose, so its limit is the window. */
  function overflowsHorizontally(element) {
    if (!element.closest('[data-testid=tile-keyboard]')) {
      return overflowsAncestor(element, ['left', 'right'], 'overflowX');
    }
    const { left, right } = element.getBoundingClientRect();
    return left < -TOLERANCE || right > innerWidth + TOLERANCE;
  }

  function findTextFault(textNode) {
    const element = textNode.parentElement;
    const style = getComputedStyle(element);
    // Only previews of the user's own names and notes are shortened with an ellipsis.
    if (style.textOverflow === 'ellipsis') return findOverflowFault(element);
    const rightEdge = element.getBoundingClientRect().right + TOLERANCE;
    if (getWordRanges(textNode, /\S+/g).some((range) => range.getBoundingClientRect().right > rightEdge)) {
      return 'is wider than its box';
    }
    if (
      getWordRanges(textNode, /(?<![\w.,%/])(?:[A-Za-z]{2,14}|\d[\d.,]{0,5}%?)(?![\w.,%])/g).some(
        (range) => range.getClientRects().length > 1,
      )
    ) {
      return 'breaks inside a word or number';
    }
    return findOverflowFault(element);
  }

  function findOverflowFault(element) {
    if (overflowsHorizontally(element)) return 'overflows horizontally';
    if (overflowsAncestor(element, ['top', 'bottom'], 'overflowY')) return 'overflows vertically';
    return null;
  }

  function findControlFault(control) {
    if (overflowsHorizontally(control)) return 'overflows horizontally';
    const isTileSized = control.closest(
      '[data-testid=discard-grid], [data-testid=tile-keyboard], [data-testid$=-tiles]',
    );
    const { width, height } = control.getBoundingClientRect();
    if (isTileSized || Math.min(width, height) >= MIN_TOUCH_SIZE - 0.1) return null;
    return `is only ${width.toFixed(1)} × ${height.toFixed(1)}`;
  }

  const faults = [];
  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    // A picture, such as the chart, positions its own labels.
    const isChecked =
      textNode.parentElement.checkVisibility() && !textNode.parentElement.closest('[role=img]');
    const fault = isChecked && findTextFault(textNode);
    if (fault) faults.push(`Text "${textNode.data.slice(0, 40)}" ${fault}`);
  }
  for (const control of document.querySelectorAll(CONTROL_SELECTOR)) {
    const fault = control.checkVisibility() && findControlFault(control);
    if (fault) faults.push(`Control "${control.ariaLabel?.slice(0, 40)}" ${fault}`);
  }
  return faults;
}
