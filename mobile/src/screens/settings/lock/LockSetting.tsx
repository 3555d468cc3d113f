import { attempt } from '#/hooks/actions';
import { useLocale } from '#/i18n';
import { Segments } from '#/kit/controls/Segments';
import { Field } from '#/kit/forms/Field';
import { Card } from '#/kit/layout/Card';
import { canLock } from '#/platform/screenLock';
import { lockStore, setLockEnabled } from '#/stores/appLock';
import { useInSample } from '#/stores/book';

export function LockSetting() {
  const { t } = useLocale();
  const enabled = lockStore((lock) => lock.enabled);
  const inSample = useInSample();
  if (!canLock || inSample) return null;
  return (
    <Card>
      <Field label={t('lock.title')} hint={t('lock.hint')}>
        <Segments
          label={t('lock.title')}
          value={enabled}
          onChange={(wanted) => wanted !== enabled && void attempt(() => setLockEnabled(wanted))}
          options={[
            { value: false, label: t('lock.off') },
            { value: true, label: t('lock.on') },
          ]}
        />
      </Field>
    </Card>
  );
}
