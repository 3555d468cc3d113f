import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { PickerSheet } from '#/kit/overlays/PickerSheet';
import type { Picks } from '#/lib/history/filter';
import { toggled } from '#/lib/lists';
import type { Choices } from '#/screens/history/useChoices';
import type { History } from '#/screens/history/useHistory';
import { AmountSheet } from './AmountSheet';
import type { ChipName } from './FilterChips';
import { PeriodSheet } from './PeriodSheet';

interface Props {
  name: ChipName;
  history: History;
  choices: Choices;
  onClose: () => void;
}

/** What a chip opens. */
export function FilterSheet({ name, history: { view, change }, choices, onClose }: Props) {
  const { t, compare } = useLocale();
  const pick = (picks: Picks) => change({ picks: { ...view.picks, ...picks } });
  if (name === 'range')
    return <PeriodSheet view={view} onPick={(range) => change({ range })} onClose={onClose} />;
  if (name === 'amount')
    return <AmountSheet picks={view.picks} onPick={(amount) => pick({ amount })} onClose={onClose} />;

  const { title, options = [], takes, byName } = choices[name];
  const chosen = [view.picks[name] ?? []].flat();
  const valueFor = (value: string) =>
    takes === 'several' ? toggled<string>(chosen, value) : takes ? [value] : value;
  // Only once the sheet is open: a phone takes a while to sort thousands of names.
  const inOrder = byName ? [...options].sort((a, b) => compare(a.label, b.label)) : options;
  return (
    <PickerSheet<string | null>
      multiple={takes === 'several'}
      title={title}
      options={[{ value: null, label: t('history.any') }, ...inOrder]}
      selected={chosen.length > 0 ? chosen : [null]}
      onPick={(value) => pick({ [name]: value === null ? undefined : valueFor(value) })}
      onClose={onClose}
      footer={takes === 'several' && <Button label={t('common.done')} onPress={onClose} />}
    />
  );
}
