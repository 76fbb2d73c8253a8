// Finds what breaks a layout. Each function here runs inside the page, so it can use nothing from outside itself.

/** Text that is cut off, spills out of its box, is squeezed until a word splits, or lies over other text. */
export function textFaults(root) {
  const SLACK = 1.5;
  // A longer word, or an address, cannot be expected to fit a phone's line.
  const WORDS = /(?<![\w@./])[\p{L}\d]{2,14}(?![\w@/]|\.\w)/gu;
  const AXES = [
    { overflow: 'overflowX', from: 'left', to: 'right' },
    { overflow: 'overflowY', from: 'top', to: 'bottom' },
  ];

  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';
  const ancestorsOf = (element) => (element ? [element, ...ancestorsOf(element.parentElement)] : []);
  const isShortened = (style) => style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
  const isPainted = (style) =>
    style.backgroundColor !== 'rgba(0, 0, 0, 0)' || style.borderLeftWidth !== '0px';

  function linesOf(node, from = 0, to = node.length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter((line) => line.width > SLACK);
  }

  // A line's box is taller than its letters, and the boxes of tightly set lines do touch.
  function inkOf({ left, right, top, bottom, height }) {
    return { left, right, top: top + height / 5, bottom: bottom - height / 5 };
  }

  function read(node) {
    const ancestors = ancestorsOf(node.parentElement).map((element) => ({
      element,
      box: element.getBoundingClientRect(),
      style: getComputedStyle(element),
    }));
    const shortened = ancestors.find(({ style }) => isShortened(style))?.box;
    const lines = linesOf(node)
      .map(inkOf)
      .filter((line) => !shortened || (line.top < shortened.bottom && line.left < shortened.right))
      .map((line) => ({ ...line, right: Math.min(line.right, shortened?.right ?? Infinity) }));
    const layer = ancestors.find(({ style }) => AXES.some((axis) => scrolls(style[axis.overflow])))?.element;
    // One of Paper's labels has a single line, on a phone too.
    const label = node.parentElement.closest('[data-testid=chip] [dir], [role=radio] [data-testid$=-label]');
    return {
      node,
      isCutShort: label?.scrollWidth > label?.clientWidth,
      words: `“${node.data.slice(0, 40)}”`,
      lines,
      ancestors,
      layer,
    };
  }

  function escapes({ lines, ancestors }, { overflow, from, to }) {
    const scrollsAt = ancestors.findIndex(({ style }) => scrolls(style[overflow]));
    return ancestors
      .slice(0, scrollsAt < 0 ? undefined : scrollsAt)
      .filter(({ style }) => style[overflow] !== 'visible' || isPainted(style))
      .some(({ box }) => lines.some((line) => line[from] < box[from] - SLACK || line[to] > box[to] + SLACK));
  }

  const splitWord = ({ node }) =>
    [...node.data.matchAll(WORDS)].find(
      ({ 0: word, index }) =>
        new Set(linesOf(node, index, index + word.length).map(({ top }) => top)).size > 1,
    )?.[0];

  const cross = (a, b) =>
    AXES.every(({ from, to }) => Math.min(a[to], b[to]) - Math.max(a[from], b[from]) > SLACK);
  // What scrolls may pass beneath what is pinned.
  const overlap = (a, b) =>
    a.layer === b.layer && a.lines.some((one) => b.lines.some((two) => cross(one, two)));

  const texts = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { data, parentElement } = walker.currentNode;
    // Labels on a map or a drawn bottle are part of the picture.
    const isPicture = parentElement.closest('.leaflet-container, svg');
    if (data.trim() && !isPicture && parentElement.checkVisibility({ visibilityProperty: true }))
      texts.push(read(walker.currentNode));
  }

  return texts.flatMap((text, index) => {
    const split = splitWord(text);
    const covered = texts.slice(index + 1).find((other) => overlap(text, other));
    return [
      AXES.some((axis) => escapes(text, axis)) && `${text.words} leaves its box`,
      text.isCutShort && `${text.words} is cut short`,
      split && `${text.words} splits “${split}”`,
      covered && `${text.words} overlaps ${covered.words}`,
    ].filter(Boolean);
  });
}

/** Controls under 44 points, controls that no scrolling brings under a finger, and pages with no room to read. */
export function controlFaults(root) {
  const TARGET = 44;
  const MIN_READING_SHARE = 1 / 3;
  const ROLES = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab', 'slider'];
  const CONTROLS = ['button', 'input', 'textarea', ...ROLES.map((role) => `[role=${role}]`)].join();

  const all = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) && !element.closest('.leaflet-container'),
    );
  const nameOf = (element) => `“${(element.ariaLabel ?? element.textContent).slice(0, 40)}”`;
  const scrolls = (overflow) => /auto|scroll/.test(overflow);
  const scrollers = all('div').filter((element) => scrolls(getComputedStyle(element).overflow));
  const places = scrollers.map(({ scrollLeft, scrollTop }) => [scrollLeft, scrollTop]);

  const isReachable = (control) =>
    ['center', 'start', 'end'].some((block) => {
      control.scrollIntoView({ block, inline: 'center' });
      // A script can scroll what a finger cannot.
      for (let box = control.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(box);
        box.scrollTo(scrolls(overflowX) ? box.scrollLeft : 0, scrolls(overflowY) ? box.scrollTop : 0);
      }
      const { x, y, width, height } = control.getBoundingClientRect();
      const isWithinWindow = x > -1 && x + width < innerWidth + 1;
      return isWithinWindow && control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    });

  const faults = all(CONTROLS).flatMap((control) => {
    const { offsetWidth: width, offsetHeight: height } = control;
    return [
      Math.min(width, height) < TARGET && `${nameOf(control)} is ${width} by ${height}`,
      !control.matches('[aria-disabled=true]') &&
        !isReachable(control) &&
        `${nameOf(control)} is out of reach`,
    ];
  });
  scrollers.forEach((scroller, index) => scroller.scrollTo(...places[index]));

  const squeezed = scrollers.find(
    ({ clientHeight, scrollHeight }) =>
      scrollHeight > clientHeight + TARGET && clientHeight < innerHeight * MIN_READING_SHARE,
  );
  return [
    ...faults,
    squeezed && `only ${squeezed.clientHeight} points are left to scroll in`,
    document.documentElement.scrollWidth > innerWidth && 'the page is wider than the window',
  ].filter(Boolean);
}
