import type { Locator, Page } from '@playwright/test';

/** One piece of text on the top screen, and what its layout does to it. */
export interface Shown {
  text: string;
  /** It is an empty field's placeholder. */
  hint?: boolean;
  /** It pokes out of a box that holds it, or off the screen. */
  overflows?: boolean;
  /** The words that an ellipsis or a limit on lines hides. */
  cut?: string[];
  /** The words that are split over two lines. */
  broken?: string[];
}

function measureInPage(): Shown[] {
  const SLACK = 1.5;
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  // Screens beneath the top one are hidden from screen readers, but so is small text that a label repeats.
  const beneath = [...root.querySelectorAll('[aria-hidden="true"]')].filter(
    ({ clientHeight }) => clientHeight > innerHeight / 2,
  );
  const onTop = (selector: string) =>
    [...root.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !beneath.some((screen) => screen.contains(element)),
    );
  const pokesSideways = (inner: DOMRect, outer: DOMRect) =>
    inner.left < outer.left - SLACK || inner.right > outer.right + SLACK;

  const WORD =
    /[\p{sc=Han}\p{scx=Hiragana}\p{scx=Katakana}]|[[\p{L}\p{M}\u200c\u200d]--[\p{sc=Han}\p{scx=Hiragana}\p{scx=Katakana}]]+|\p{N}([.,٫٬'\u00a0]?\p{N})*/gv;
  const NO_SPACES = /[\p{sc=Thai}\p{sc=Khmer}\p{sc=Myanmar}]/u;
  const dictionary = new Intl.Segmenter('en', { granularity: 'word' });

  /** A line may end after any Chinese or Japanese character, and in Thai, Khmer and Burmese after any word. */
  const wordsIn = (text: string) =>
    [...text.matchAll(WORD)].flatMap(({ 0: run, index: start }) =>
      NO_SPACES.test(run) && !/^\p{N}/u.test(run)
        ? [...dictionary.segment(run)].map(({ segment, index }) => ({ segment, index: start + index }))
        : { segment: run, index: start },
    );

  function wordsOf(element: Element) {
    const words = [];
    const nodes = document.createNodeIterator(element, NodeFilter.SHOW_TEXT);
    for (let node = nodes.nextNode(); node; node = nodes.nextNode()) {
      for (const { segment: word, index } of wordsIn(node.textContent!)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        words.push({ word, boxes: [...range.getClientRects()].filter(({ width }) => width > 0) });
      }
    }
    return words;
  }

  function overflows(element: Element): boolean {
    const box = element.getBoundingClientRect();
    let scrollsDown = false;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(parent);
      if (/auto|scroll/.test(overflowX)) return false;
      scrollsDown ||= /auto|scroll/.test(overflowY);
      const outer = parent.getBoundingClientRect();
      if (display === 'contents' || outer.width === 0 || outer.height === 0) continue;
      if (pokesSideways(box, outer)) return true;
      if (!scrollsDown && (box.top < outer.top - SLACK || box.bottom > outer.bottom + SLACK)) return true;
    }
    return false;
  }

  function measureText(element: HTMLElement): Shown {
    const box = element.getBoundingClientRect();
    const words = wordsOf(element);
    const those = (test: (part: DOMRect, first: DOMRect) => boolean) =>
      words.filter(({ boxes }) => boxes.some((part) => test(part, boxes[0]!))).map(({ word }) => word);
    return {
      text: element.textContent!,
      overflows: overflows(element),
      cut: those((part) => pokesSideways(part, box) || part.top + part.height / 2 > box.bottom),
      broken: those((part, first) => part.top > first.top + first.height / 2),
    };
  }

  function measureHint(field: HTMLElement): Shown {
    const text = field.getAttribute('placeholder')!;
    const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(field);
    const pen = Object.assign(new OffscreenCanvas(1, 1).getContext('2d')!, {
      font: `${fontSize} ${fontFamily}`,
    });
    const room = field.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return { text, hint: true, cut: pen.measureText(text).width > room + SLACK ? [text] : [] };
  }

  const blocks = new Set<HTMLElement>();
  for (let element of onTop(':not(option, textarea, noscript, svg *)')) {
    if (![...element.childNodes].some((node) => node instanceof Text && node.data.trim())) continue;
    while (getComputedStyle(element).display === 'inline') element = element.parentElement!;
    blocks.add(element);
  }
  return [
    ...[...blocks].map(measureText),
    ...onTop('input[placeholder]').map(measureHint),
    ...onTop('[aria-label]').map(({ ariaLabel }) => ({
      text: window.inApp?.reworded(ariaLabel) ?? ariaLabel!,
    })),
  ];
}

export const measureTexts = (page: Page): Promise<Shown[]> => page.evaluate(measureInPage);

/** An element's visible characters as they stand on the screen: line by line, from left to right. */
export const fromLeftToRight = (locator: Locator): Promise<string> =>
  locator.evaluate((element) => {
    const characters = [];
    const nodes = document.createNodeIterator(element, NodeFilter.SHOW_TEXT);
    for (let node = nodes.nextNode(); node; node = nodes.nextNode()) {
      for (const { 0: character, index } of node.textContent!.matchAll(/[^\s\p{Cf}]/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + character.length);
        const { left, top, height } = range.getBoundingClientRect();
        characters.push({ character, left, middle: top + height / 2, height });
      }
    }
    return characters
      .sort((a, b) => (Math.abs(a.middle - b.middle) > a.height / 2 ? a.middle - b.middle : a.left - b.left))
      .map(({ character }) => character)
      .join('');
  });
