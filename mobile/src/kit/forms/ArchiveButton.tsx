import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';

interface Props {
  archived: boolean;
  look?: 'secondary' | 'link';
  onToggle: () => Promise<unknown>;
}

export function ArchiveButton({ archived, look = 'secondary', onToggle }: Props) {
  const label = useLocale().t(archived ? 'ledger.unarchive' : 'ledger.archive');
  return <Button grow look={look} icon="archive" label={label} onPress={() => void onToggle()} />;
}
