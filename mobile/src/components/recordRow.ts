import type { ReactNode } from 'react';

/** What a list may ask of a row of either book. */
export interface RecordRowProps {
  /** The day in words, for lists that have no day headers. */
  day?: string;
  /** Marks what a search matched. */
  highlight?: (text: string) => ReactNode;
  /** Chooses the part of the note that is shown. A screen reader is given all of it. */
  shorten?: (note: string) => string;
  amountMatched?: boolean;
  /** While several rows are being picked: whether this one is, and what a tap does in place of editing. */
  selection?: { selected: boolean; toggle: () => void };
  onLongPress?: () => void;
}

/** How a row answers a touch: it opens its record, or while several are being picked it is a checkbox. */
export const touchProps = ({ selection, onLongPress }: RecordRowProps, open: () => void) =>
  ({
    role: selection ? 'checkbox' : 'button',
    'aria-checked': selection?.selected,
    onPress: selection?.toggle ?? open,
    onLongPress,
  }) as const;
