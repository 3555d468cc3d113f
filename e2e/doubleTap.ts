export interface Control {
  label: string;
  /** The same for controls that do the same: the rows of one list, or one button seen from two of the listed screens. */
  kind: string;
}

/** What the double-tap test does inside the page. */
export interface Taps {
  controls(): Control[];
  /** Taps the control, after typing into empty fields so that a form can be saved. False if it is not in reach. */
  first(kind: string): Promise<boolean>;
  /** Taps the same place again. Says what that did, unless it was nothing or a repeat of an arrow or key. */
  second(): Promise<string | null>;
}

declare global {
  interface Window {
    taps: Taps;
  }
}

/** An init script. */
export function installTaps(): void {
  const CONTROLS = 'button, [tabindex="0"][role]:not([role="dialog"])';
  let place = { clientX: 0, clientY: 0 };
  let tapped: { element: Element; state: string } | undefined;

  let requests = 0;
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (...message) {
    requests++;
    postMessage.apply(this, message as Parameters<typeof postMessage>);
  };

  // A call or a message would leave the app, and the browser would then wait for an answer about it.
  const { open } = window;
  const isOwn = (url: string | URL = '') => new URL(url, location.href).origin.includes(location.hostname);
  window.open = (url, ...rest) => (isOwn(url) ? open(url, ...rest) : null);
  navigation.addEventListener('navigate', (event) => isOwn(event.destination.url) || event.preventDefault());

  const stateOf = (element: Element) => [element.ariaLabel, element.ariaChecked, element.ariaSelected].join();

  function inFront(selector: string): HTMLElement[] {
    const layer = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document;
    return [...layer.querySelectorAll<HTMLElement>(selector)].filter(
      (element) =>
        !element.closest('[aria-hidden="true"], [aria-disabled="true"]') && element.checkVisibility(),
    );
  }

  /** What the rows of one list share: their look, and the first word of a label such as "Delete Food". */
  function likenessOf({ role, className, childElementCount, ariaLabel }: Element): string {
    const named = role === 'radio' || role === 'checkbox' || /\d|, /.test(ariaLabel ?? '');
    return [role, className, childElementCount, named || ariaLabel?.split(' ')[0]].join();
  }

  function listed() {
    const title = inFront('[role="heading"]')[0]?.textContent ?? '';
    const controls = inFront(CONTROLS).map((element) => ({ element, likeness: likenessOf(element) }));
    return controls.map(({ element, likeness }) => {
      const oneOfMany = controls.filter((other) => other.likeness === likeness).length > 2;
      return { element, kind: `${title}: ${oneOfMany ? likeness : element.ariaLabel}` };
    });
  }

  /** Lets what a tap set off at once run, but no timer or late answer, which would be taken for its doing. */
  async function flush() {
    for (let turn = 0; turn < 200; turn++) await Promise.resolve();
  }

  async function click(detail: number) {
    const target = document.elementFromPoint(place.clientX, place.clientY);
    target?.dispatchEvent(new MouseEvent('click', { ...place, detail, bubbles: true, cancelable: true }));
    await flush();
  }

  function fillIn() {
    for (const input of inFront('input:not([role="searchbox"], [inputmode="tel"], [type="file"])')) {
      if ((input as HTMLInputElement).value) continue;
      input.focus();
      document.execCommand('insertText', false, '1');
    }
  }

  window.taps = {
    controls: () => listed().map(({ element, kind }) => ({ label: element.ariaLabel ?? '', kind })),
    async first(kind) {
      const element = listed().findLast((control) => control.kind === kind)?.element;
      if (!element) return false;
      if (/^(Save|Add|Done)\b/.test(element.ariaLabel ?? '')) fillIn();
      await flush();
      element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
      const { x, y, width, height } = element.getBoundingClientRect();
      place = { clientX: x + width / 2, clientY: y + height / 2 };
      if (!element.contains(document.elementFromPoint(place.clientX, place.clientY))) return false;
      tapped = { element, state: stateOf(element) };
      await click(1);
      return true;
    },
    async second() {
      const under = document.elementFromPoint(place.clientX, place.clientY)?.closest(CONTROLS);
      const wordless = !/\p{L}/u.test(under?.textContent ?? '');
      if (under && under === tapped?.element && stateOf(under) === tapped.state && wordless) return null;
      const before = { requests, page: document.body.innerHTML };
      await click(2);
      const acted = requests !== before.requests || document.body.innerHTML !== before.page;
      return acted ? `acted on ${under?.ariaLabel ?? 'the ground'}` : null;
    },
  };
}
