import type { ScreenProps } from '#/hooks/routes';
import { useLocale } from '#/i18n';
import { Screen } from '#/kit/layout/Screen';
import { Composer } from './Composer';
import { useMessageForm } from './useMessageForm';

export function CustomerMessageScreen({ route: { params } }: ScreenProps<'CustomerMessage'>) {
  const { t } = useLocale();
  const form = useMessageForm();
  return (
    <Screen list title={t(params.entryId ? 'messages.receipt' : 'messages.reminder')}>
      <Composer key={params.customerId} request={params} form={form} onOpened={form.close} />
    </Screen>
  );
}
