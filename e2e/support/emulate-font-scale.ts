/** Runs in the page: scales each text as a phone would, within the limits that its React props set. */
function scaleTextElements(fontScale) {
  function getMaxScale(element) {
    // react-native-svg draws its text without the system's text scale.
    if (element instanceof SVGElement) return 1;
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (let depth = 0; fiber && depth < 5; depth += 1, fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  }
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    '[data-scaled] { font-size: var(--size) !important; line-height: var(--height) !important }',
  );
  document.adoptedStyleSheets.push(styleSheet);

  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[style*="font-size"]')) {
      const { fontSize, lineHeight } = element.style;
      if (element.dataset.scaled === fontSize) continue;
      const scale = Math.min(fontScale, getMaxScale(element));
      element.dataset.scaled = fontSize;
      element.style.setProperty('--size', `calc(${fontSize} * ${scale})`);
      element.style.setProperty('--height', lineHeight ? `calc(${lineHeight} * ${scale})` : 'normal');
    }
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['style'] });
}

/** react-native-web reports a constant `fontScale` of 1 and never scales text. */
export async function emulateFontScale(page, fontScale) {
  let bundle;
  await page.route('**/*.js', async (route) => {
    bundle ??= (await (await route.fetch()).text()).replaceAll(/fontScale: ?1,/g, `fontScale:${fontScale},`);
    await route.fulfill({ contentType: 'text/javascript; charset=utf-8', body: bundle });
  });
  await page.addInitScript(scaleTextElements, fontScale);
}
