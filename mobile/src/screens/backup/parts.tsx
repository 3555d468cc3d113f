import { act } from '#/hooks/job';
import { useLocale, type MessageKey } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import type { IconName } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { jobStore } from '#/stores/job';

interface ActionProps {
  says: MessageKey;
  icon: IconName;
  run: () => Promise<unknown>;
  look?: 'primary' | 'secondary' | 'danger';
}

/** A button that starts a long job, and waits while any is running. */
export function Action({ says, icon, run, look = 'secondary' }: ActionProps) {
  const { t } = useLocale();
  const busy = jobStore((state) => state.busy);
  return (
    <Button grow label={t(says)} icon={icon} look={look} disabled={busy} onPress={() => void act(run)} />
  );
}

export function Hint({ says }: { says: MessageKey }) {
  return (
    <Text variant="caption" tone="inkSoft">
      {useLocale().t(says)}
    </Text>
  );
}
