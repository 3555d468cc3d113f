import { useState } from 'react';
import type { ScreenProps } from '#/hooks/routes';
import { useLocale } from '#/i18n';
import { IconButton } from '#/kit/controls/Button';
import { Stack } from '#/kit/layout/Layout';
import { Screen } from '#/kit/layout/Screen';
import { EmptyState, ProgressBar } from '#/kit/layout/Status';
import { Text } from '#/kit/text/Text';
import { Composer } from './Composer';
import { mayDiscard, UNEDITED, useMessageForm } from './useMessageForm';

/** The next customer waits this long, or a double tap would remind them too, unseen. */
const DOUBLE_TAP_MS = 600;

/** One customer after another. Back from the other app, the user finds the next one ready. */
export function ReminderRoundScreen({ route }: ScreenProps<'ReminderRound'>) {
  const { customerIds } = route.params;
  const { t } = useLocale();
  const form = useMessageForm();
  const [turn, setTurn] = useState(0);
  const [reminded, setReminded] = useState(new Set<string>());
  const customerId = customerIds[turn];
  const total = customerIds.length;

  const move = (step: number) => () => void mayDiscard(form).then((agreed) => agreed && setTurn(turn + step));
  async function next(id: string) {
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    form.set(UNEDITED);
    setReminded(new Set(reminded).add(id));
    setTurn(turn + 1);
  }

  const position = t('messages.position', { number: turn + 1, total });
  return (
    <Screen
      list
      title={t('messages.round')}
      actions={
        <>
          <IconButton
            icon="previous"
            label={t('messages.previous')}
            disabled={turn === 0}
            onPress={move(-1)}
          />
          {customerId && <IconButton icon="next" label={t('messages.skip')} onPress={move(1)} />}
        </>
      }
    >
      {customerId ? (
        <Composer key={customerId} request={{ customerId }} form={form} onOpened={() => next(customerId)}>
          <Stack gap="xs">
            <Text variant="label" tone="inkSoft" aria-live="polite">
              {position}
            </Text>
            <ProgressBar label={position} share={(turn + 1) / total} tone="actionFill" />
          </Stack>
        </Composer>
      ) : (
        <EmptyState
          text={t('messages.roundDone', { number: reminded.size, total })}
          action={{ label: t('common.done'), onPress: form.close }}
        />
      )}
    </Screen>
  );
}
