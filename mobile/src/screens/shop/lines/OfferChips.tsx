import type { Party } from '@ledger/shared';
import { offerProducts } from '#/db/stock/picker';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Chip, Chips } from '#/kit/controls/Chip';
import { itemKey } from '#/lib/shop/lines';
import { oneOf } from './ProductSheet';
import type { Offer, TypedLine } from './typedItems';

interface Props {
  /** What is on the form already, and so is not offered again. */
  taken: TypedLine[];
  onPick: (offer: Offer) => void;
}

export function OfferChips({ offers, taken, onPick }: Props & { offers: Offer[] }) {
  const { t } = useLocale();
  const left = offers.filter((offer) => taken.every((line) => itemKey(line) !== itemKey(offer)));
  if (left.length === 0) return null;
  return (
    <Chips scroll restartOn={String(taken.length)}>
      {left.map((offer, index) => (
        <Chip
          key={`${itemKey(offer)} ${index}`}
          icon="add"
          text={offer.name}
          label={`${t('items.add')}, ${offer.name}`}
          onPress={() => onPick(offer)}
        />
      ))}
    </Chips>
  );
}

const MOST_RECENT = 8;

export function RecentChips({ party, currency, ...chips }: Props & { party: Party; currency: string }) {
  const recent = useRead(offerProducts, { search: '', party, currency }) ?? [];
  return <OfferChips offers={recent.slice(0, MOST_RECENT + chips.taken.length).map(oneOf)} {...chips} />;
}
