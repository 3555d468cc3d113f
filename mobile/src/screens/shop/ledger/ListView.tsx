import type { Party } from '@ledger/shared';
import type { CustomerFilter } from '#/db/shop/customerList';
import type { CustomerSort } from '#/db/shop/customerOrder';
import { useLocale, type MessageKey } from '#/i18n';
import { forParty } from '#/i18n/names/suppliers';
import { Chip, Chips } from '#/kit/controls/Chip';
import { Field } from '#/kit/forms/Field';
import { Sheet } from '#/kit/overlays/Sheet';

interface ListView {
  filter: CustomerFilter;
  sort: CustomerSort;
}

export const USUAL_VIEW: ListView = { filter: 'all', sort: 'due' };

const NAMES: Record<CustomerFilter | CustomerSort, MessageKey> = {
  all: 'ledger.all',
  owing: 'ledger.owing',
  overdue: 'ledger.overdue',
  advance: 'ledger.inAdvance',
  settled: 'ledger.settled',
  archived: 'ledger.archived',
  due: 'ledger.highestDue',
  name: 'ledger.name',
  activity: 'ledger.latestActivity',
  oldest: 'ledger.oldestDue',
};

const PARTS = [
  {
    part: 'filter',
    label: 'ledger.show',
    choices: ['all', 'owing', 'overdue', 'advance', 'settled', 'archived'],
  },
  { part: 'sort', label: 'ledger.sortBy', choices: ['due', 'name', 'activity', 'oldest'] },
] as const;

interface Props {
  party: Party;
  view: ListView;
  onChange: (view: ListView) => void;
}

/** Which customers the list shows, and in what order. */
export function ViewSheet({ party, view, onChange, onClose }: Props & { onClose: () => void }) {
  const { t } = forParty(useLocale(), party);
  return (
    <Sheet title={t('ledger.filterAndSort')} onClose={onClose}>
      {PARTS.map(({ part, label, choices }) => (
        <Field key={part} label={t(label)}>
          <Chips>
            {choices.map((choice) => (
              <Chip
                key={choice}
                text={t(NAMES[choice])}
                selected={view[part] === choice}
                onPress={() => {
                  onClose();
                  onChange({ ...view, [part]: choice });
                }}
              />
            ))}
          </Chips>
        </Field>
      ))}
    </Sheet>
  );
}

/** Shows what differs from the usual list, and takes it back in a tap. */
export function ChosenView({ party, view, onChange }: Props) {
  const { t } = forParty(useLocale(), party);
  const changed = PARTS.filter(({ part }) => view[part] !== USUAL_VIEW[part]);
  if (changed.length === 0) return null;
  return (
    <Chips>
      {changed.map(({ part }) => (
        <Chip
          key={part}
          text={t(NAMES[view[part]])}
          label={t('ledger.clearChoice', { name: t(NAMES[view[part]]) })}
          selected
          icon={part}
          end="close"
          onPress={() => onChange({ ...view, [part]: USUAL_VIEW[part] })}
        />
      ))}
    </Chips>
  );
}
