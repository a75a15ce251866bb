import { Dimensions, type TextProps } from 'react-native';

// react-native-web has no font scale, so this does to the page what a phone does to its text.

interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
  alternate: Fiber | null;
}

let fontScale = 1;

const sheet = new CSSStyleSheet({ disabled: true });
sheet.replaceSync(`[data-scaled] {
  font-size: calc(var(--size) * var(--scale)) !important;
  line-height: calc(var(--line) * var(--scale)) !important;
}`);

/** The props that the element was drawn with, since these leave no trace in the page. */
function propsOf(element: Element): TextProps {
  const held = (name: string) => Object.entries(element).find(([key]) => key.startsWith(name))?.[1];
  // React keeps two fibers for each element, and uses them in turn.
  const either: Fiber | undefined = held('__reactFiber');
  const own = either?.memoizedProps === held('__reactProps') ? either : either?.alternate;
  let props: TextProps = {};
  for (let fiber = own?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return)
    props = { ...fiber.memoizedProps, ...props };
  return props;
}

function overflows(element: Element): boolean {
  const text = new Range();
  text.selectNodeContents(element);
  return text.getBoundingClientRect().width > element.getBoundingClientRect().width + 0.1;
}

function scaleText() {
  sheet.disabled = true;
  if (fontScale === 1) return;
  const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')].map(
    (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, props: propsOf(element) };
    },
  );

  const shrinking = new Map<HTMLElement, number>();
  for (const { element, fontSize, lineHeight, props } of texts) {
    element.dataset.scaled = '';
    element.style.setProperty('--size', fontSize);
    element.style.setProperty('--line', lineHeight);
    // Nested text takes the scale of the text around it.
    if (element.matches('span')) continue;
    const most = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier || Infinity;
    const scale = Math.min(fontScale, most);
    element.style.setProperty('--scale', String(scale));
    if (props.adjustsFontSizeToFit) shrinking.set(element, scale);
  }
  sheet.disabled = false;

  for (let [element, scale] of shrinking) {
    while (overflows(element) && scale > 1) {
      scale = Math.max(1, scale - 0.05);
      element.style.setProperty('--scale', String(scale));
    }
  }
}

const changes = new MutationObserver(scaleText);

// The first listener, so the others hear of the scale too.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = fontScale;
  requestAnimationFrame(scaleText);
});

/** The phone's text size setting. */
export function setFontScale(scale: number) {
  fontScale = scale;
  document.adoptedStyleSheets = [sheet];
  changes.disconnect();
  if (scale !== 1)
    changes.observe(document.body, { subtree: true, childList: true, characterData: true });
  visualViewport?.dispatchEvent(new Event('resize'));
}
