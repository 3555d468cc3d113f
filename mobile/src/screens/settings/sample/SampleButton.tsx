import { act } from '#/hooks/job';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { enterSample } from '#/services/settings/sample/visit';
import { jobStore } from '#/stores/job';

export function SampleButton() {
  const { t } = useLocale();
  const busy = jobStore((state) => state.busy);
  const preparing = jobStore(({ work }) => work?.label === 'sample.preparing');
  return (
    <Button
      look="secondary"
      label={t('sample.offer')}
      disabled={busy}
      busy={preparing}
      onPress={() => void act(enterSample)}
    />
  );
}
