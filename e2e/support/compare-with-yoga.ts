import { buildSync } from 'esbuild';
import { once } from 'remeda';

/** Yoga as one ES module in a data URL, which the page can import without a request. */
const getYogaUrl = once(() => {
  const { outputFiles } = buildSync({
    entryPoints: ['yoga-layout'],
    bundle: true,
    format: 'esm',
    write: false,
  });
  return `data:text/javascript;base64,${Buffer.from(outputFiles[0].contents).toString('base64')}`;
});

/** Runs in the page. Lays the document out with Yoga and returns the elements whose size differs. */
async function findSizeDifferences(yogaUrl) {
  const {
    default: Yoga,
    Align,
    Edge,
    Errata,
    FlexDirection,
    Gutter,
    Justify,
    MeasureMode,
    Overflow,
    PositionType,
    Wrap,
  } = await import(yogaUrl);
  const TOLERANCE = 2.5;
  const config = Yoga.Config.create();
  // React Native's setting. It keeps Yoga's deviations from CSS.
  config.setErrata(Errata.All);
  config.setPointScaleFactor(0);

  const convertToEnumKey = (keyword) =>
    keyword.replace(/(?:^|-)(\w)/g, (_match, letter) => letter.toUpperCase());
  const isTextElement = (element) =>
    [...element.childNodes].some((child) => child.nodeType === Node.TEXT_NODE);

  function parseLength(text) {
    if (text.endsWith('px') || text === '0%') return parseFloat(text);
    return text.endsWith('%') ? text : undefined;
  }

  function copyStyle(element, node) {
    const styleMap = element.computedStyleMap();
    const getValue = (name) => String(styleMap.get(name));
    const getLength = (name) => parseLength(getValue(name));
    const getEnumKey = (name) => convertToEnumKey(getValue(name));

    node.setFlexDirection(FlexDirection[getEnumKey('flex-direction')]);
    node.setFlexWrap(getValue('flex-wrap') === 'wrap' ? Wrap.Wrap : Wrap.NoWrap);
    node.setJustifyContent(Justify[getEnumKey('justify-content')] ?? Justify.FlexStart);
    node.setAlignItems(Align[getEnumKey('align-items')] ?? Align.Stretch);
    node.setAlignContent(Align[getEnumKey('align-content')] ?? Align.FlexStart);
    node.setAlignSelf(Align[getEnumKey('align-self')]);
    node.setFlexGrow(Number(getValue('flex-grow')));
    node.setFlexShrink(Number(getValue('flex-shrink')));
    node.setFlexBasis(getLength('flex-basis') ?? 'auto');
    node.setPositionType(getValue('position') === 'absolute' ? PositionType.Absolute : PositionType.Relative);
    node.setOverflow(/auto|scroll/.test(getValue('overflow')) ? Overflow.Scroll : Overflow.Visible);
    node.setGap(Gutter.Row, getLength('row-gap'));
    node.setGap(Gutter.Column, getLength('column-gap'));
    for (const dimension of ['Width', 'Height']) {
      const name = dimension.toLowerCase();
      node[`set${dimension}`](getLength(name) ?? 'auto');
      node[`setMin${dimension}`](getLength(`min-${name}`) || undefined);
      node[`setMax${dimension}`](getLength(`max-${name}`));
    }
    for (const side of ['left', 'right', 'top', 'bottom']) {
      const edge = Edge[convertToEnumKey(side)];
      node.setMargin(edge, getLength(`margin-${side}`) ?? 'auto');
      node.setPadding(edge, getLength(`padding-${side}`));
      node.setBorder(
        edge,
        getValue(`border-${side}-style`) === 'none' ? 0 : getLength(`border-${side}-width`),
      );
      node.setPosition(edge, getLength(side));
    }
  }

  /** Measures all `elements` in one layout of the document. */
  function measureTexts(elements, maxWidth) {
    const probes = elements.map((element) => {
      const probe = element.cloneNode(true);
      probe.style.cssText += `;position: fixed; padding: 0; min-width: 0; width: max-content; max-width: ${maxWidth}`;
      element.after(probe);
      return probe;
    });
    // Unlike `getBoundingClientRect`, the computed size excludes the transforms of ancestors.
    const sizes = probes
      .map((probe) => getComputedStyle(probe))
      .map(({ width, height }) => ({ width: parseFloat(width), height: parseFloat(height) }));
    for (const probe of probes) probe.remove();
    return sizes;
  }

  function listChildren(element) {
    return [...element.children].flatMap((child) => {
      const { display } = getComputedStyle(child);
      if (display === 'contents') return listChildren(child);
      return display === 'none' ? [] : [child];
    });
  }

  const nodesByElement = new Map();
  const textElements = [];
  function buildNode(element) {
    const node = Yoga.Node.create(config);
    if (element.matches('svg, input, textarea')) {
      const { width, height } = element.getBoundingClientRect();
      node.setWidth(width);
      node.setHeight(height);
      return node;
    }

    copyStyle(element, node);
    nodesByElement.set(element, node);
    if (isTextElement(element)) {
      textElements.push(element);
    } else {
      listChildren(element).forEach((child, index) => node.insertChild(buildNode(child), index));
    }
    return node;
  }

  const rootNode = buildNode(document.getElementById('root'));
  measureTexts(textElements, 'none').forEach((unwrappedSize, index) => {
    const element = textElements[index];
    nodesByElement.get(element).setMeasureFunc((width, widthMode) => {
      const fitsOneLine = widthMode === MeasureMode.Undefined || unwrappedSize.width <= width;
      return fitsOneLine ? unwrappedSize : measureTexts([element], `${width + 0.05}px`)[0];
    });
  });
  rootNode.calculateLayout(innerWidth, innerHeight);

  return [...nodesByElement].flatMap(([element, node]) => {
    const { width, height } = node.getComputedLayout();
    const { offsetWidth, offsetHeight } = element;
    // A picture, such as the chart, positions its own parts.
    if (element.parentElement.closest('[role=img]') !== null) return [];
    if (Math.max(Math.abs(width - offsetWidth), Math.abs(height - offsetHeight)) <= TOLERANCE) return [];
    const name = (element.ariaLabel ?? element.textContent).slice(0, 30);
    return [
      `"${name}" is ${Math.round(width)} × ${Math.round(height)} in Yoga and ${offsetWidth} × ${offsetHeight} in CSS`,
    ];
  });
}

/**
 * A phone lays views out with Yoga, which deviates from CSS: for example, a container without a size takes all
 * the available space if a child has `flexGrow`. Where the two agree, the browser checks apply to a phone.
 */
export function compareWithYoga(page) {
  return page.evaluate(findSizeDifferences, getYogaUrl());
}
