import type { Settings } from '@ledger/shared';
import { howToPay, isOnAccount, type Figure, type Receipt, type Slip } from '#/services/shop/receipt';
import { slip } from '#/theme/paper';
import { joined, pairBlock, textBlock, wordsOf } from './blocks';
import { leadingFor, type Pages } from './pages';
import { caption, headline, typed, type Cell } from './report';

type Part = { words: Cell } | { figures: Figure[] };

function accountParts({ locale, customer, ...receipt }: Receipt, settings: Settings): Part[] {
  const [afterName, after] = receipt.after;
  return [
    { words: [typed(customer.name, 'strong'), typed(receipt.description)] },
    { figures: receipt.items },
    { figures: [receipt.before, ...receipt.amounts] },
    {
      words: [
        ...headline(afterName, after, receipt.balanceAfter > 0 ? 'loss' : 'gain'),
        receipt.promise,
        howToPay(locale, settings, receipt.balanceAfter),
      ],
    },
  ];
}

function partsOf(receipt: Slip, settings: Settings): Part[] {
  const { locale, title, day, description, items, amounts } = receipt;
  const { businessName, businessAddress, businessPhone } = settings;
  const shop = [
    typed(businessName, 'title'),
    typed(businessAddress, 'caption'),
    businessPhone && typed(locale.phone(businessPhone), 'caption'),
  ];
  return [
    { words: [...shop, { text: title, variant: businessName ? 'strong' : 'title' }, caption(day)] },
    ...(isOnAccount(receipt)
      ? accountParts(receipt, settings)
      : [{ words: [typed(description)] }, { figures: items }, { figures: amounts }]),
    { words: [locale.t('messages.thanks')] },
  ];
}

/** One narrow sheet, which reads on a phone without zooming. */
export function receiptSlip(receipt: Slip, settings: Settings): Pages {
  const parts = partsOf(receipt, settings);
  const text = parts
    .map((part) => ('words' in part ? wordsOf(part.words).map((words) => words.text) : part.figures))
    .join();
  const leading = leadingFor(text);
  const room = slip.width - 2 * slip.margin;
  const { html, height } = joined(
    parts
      .map((part) =>
        'words' in part
          ? textBlock(part.words, room, leading)
          : joined(part.figures.map((figure) => pairBlock(figure, room, leading))),
      )
      .filter((block) => block.html)
      .map((block) => ({ html: `<div>${block.html}</div>`, height: block.height + 2 * slip.gap })),
  );
  return {
    sheets: [`<section>${html}</section>`],
    text,
    leading,
    size: { width: slip.width, height: height + 2 * slip.margin },
  };
}
