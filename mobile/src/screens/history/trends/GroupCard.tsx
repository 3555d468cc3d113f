import { useState } from 'react';
import { readGroupMonths, type Asked } from '#/db/history/trends/pictures';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Chip } from '#/kit/controls/Chip';
import { Card, SectionTitle } from '#/kit/layout/Card';
import { PickerSheet, type Option } from '#/kit/overlays/PickerSheet';
import { SCOPE_WORDS } from '#/screens/history/words';
import { MonthsPicture } from './MonthsPicture';
import { YearStepper } from './YearStepper';

interface Props {
  asked: Asked;
  groups: Option<string>[];
  /** Drawn until she chooses another. */
  firstId: string;
  onMove: (years: number) => void;
}

/** One category or party through time. */
export function GroupCard({ asked, groups, firstId, onMove }: Props) {
  const { t } = useLocale();
  const [chosen, setChosen] = useState<string>();
  const [choosing, setChoosing] = useState(false);
  const found = useRead(readGroupMonths, asked, chosen ?? firstId);
  if (!found) return null;

  const words = SCOPE_WORDS[found.scope];
  const name = groups.find(({ value }) => value === found.groupId)?.label ?? t(words.group);
  return (
    <Card>
      <SectionTitle title={t(words.byGroup)}>
        <Chip
          text={name}
          label={`${t(words.group)}, ${name}`}
          end="expand"
          onPress={() => setChoosing(true)}
        />
      </SectionTitle>
      <YearStepper first={found.first} onMove={onMove} />
      <MonthsPicture found={found} />
      {choosing && (
        <PickerSheet
          title={t(words.group)}
          options={groups}
          selected={[found.groupId]}
          onPick={setChosen}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
