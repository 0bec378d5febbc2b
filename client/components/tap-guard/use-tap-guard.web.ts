import { SECOND_TAP } from './second-tap';

/**
 * In a browser, an unseen disc covers the spot of each click for a moment. It
 * guards links and switches too, and tools that drive a page wait for it to go.
 */
function createShield({ clientX, clientY }: MouseEvent, cursor: string) {
  const radius = SECOND_TAP.withinPoints;
  const shield = document.createElement('div');
  shield.dataset.testid = 'tap shield';
  shield.ariaHidden = 'true';
  Object.assign(shield.style, {
    position: 'fixed',
    zIndex: '2147483647',
    left: `${clientX - radius}px`,
    top: `${clientY - radius}px`,
    padding: `${radius}px`,
    borderRadius: '50%',
    cursor,
    webkitTapHighlightColor: 'transparent',
  });
  // Keeps the focus where it is, and stops the click of a touch that outlasts the shield.
  for (const type of ['mousedown', 'touchend'])
    shield.addEventListener(type, (event) => event.preventDefault());
  return shield;
}

/** A double click selects a word there. */
function isText(target: Element, cursor: string) {
  if (target.matches('input:not([type=checkbox]), textarea, select, option'))
    return true;
  return cursor !== 'pointer' && target.firstChild instanceof Text;
}

let lifetime: Animation | undefined;

function shieldSpot(click: MouseEvent) {
  const { target, clientX, clientY, detail: clickCount } = click;
  // A click made by a key has no count.
  if (clickCount === 0 || !(target instanceof Element)) return;
  const { cursor } = getComputedStyle(target);
  if (isText(target, cursor) || target.matches('[data-testid="tap shield"]'))
    return;

  const shield = document.body.appendChild(createShield(click, cursor));
  lifetime?.finish();
  // Unlike a timer, an animation ends only after the taps that queued up while the page was busy.
  lifetime = shield.animate(null, SECOND_TAP.withinMs);
  lifetime.onfinish = shield.onwheel = () => shield.remove();

  const stepper = target.closest('[data-repeatable]');
  function openWhileStepperStays() {
    if (!stepper || !shield.isConnected) return;
    const beneath = document
      .elementsFromPoint(clientX, clientY)
      .find((element) => element !== shield);
    shield.hidden = stepper.contains(beneath ?? null);
    requestAnimationFrame(openWhileStepperStays);
  }
  openWhileStepperStays();
}

document.addEventListener('click', shieldSpot, { capture: true });

/** The props of a pressable that ignores a second tap on one spot. */
export const useTapGuard = (onPress?: () => void, repeatable = false) => ({
  onPress: () => onPress?.(),
  ...(repeatable && { dataSet: { repeatable } }),
});
