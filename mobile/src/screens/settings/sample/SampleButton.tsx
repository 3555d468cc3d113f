import { act } from '#/hooks/job';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { enterSample } from '#/services/settings/sample/visit';
import { jobStore } from '#/stores/job';

export function SampleButton() {
  const { t } = useLocale();
  const busy = jobStore((state) => state.busy);
  return (
    <Button
      look="secondary"
      label={t('sample.offer')}
      disabled={busy}
      onPress={() => void act(enterSample)}
    />
  );
}
