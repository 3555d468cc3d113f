import type { Repeat } from '@ledger/shared';
import { endRepeat, pauseRepeat, resumeRepeat } from '#/db/money/repeats/save';
import { deleteWithUndo } from '#/hooks/actions';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { DeleteButton } from '#/kit/forms/DeleteButton';
import type { FormActions } from '#/kit/forms/form';
import { Line } from '#/kit/layout/Layout';
import { Notice } from '#/kit/layout/Status';
import { confirm } from '#/kit/overlays/Dialog';
import { nextDay } from '#/lib/money/repeats';
import { today } from '#/lib/time/clock';
import { writeBook } from '#/stores/book';
import { useRepeatName } from './useRepeatName';

interface Props {
  form: FormActions;
  repeat: Repeat;
  /** Stores what she has typed, which Pause, Resume and End would otherwise lose. */
  store: () => Promise<void>;
}

/** Pause or Resume, End and Delete. */
export function RepeatActions({ form, repeat, store }: Props) {
  const { t } = useLocale();
  const name = useRepeatName(repeat);
  const { id, pausedOn } = repeat;
  const ended = !nextDay(repeat);

  async function change(action: typeof endRepeat) {
    await store();
    await writeBook(action, id, today());
    form.close();
  }

  async function end() {
    const question = { title: t('repeat.endQuestion', { name }), message: t('repeat.savedStay') };
    if (await confirm({ ...question, yes: t('repeat.end'), destructive: true })) await change(endRepeat);
  }

  return (
    <>
      {(ended || pausedOn) && <Notice kind="warning" text={t(ended ? 'repeat.ended' : 'repeat.paused')} />}
      <Line wrap>
        {!ended && (
          <>
            <Button
              grow
              look="secondary"
              label={t(pausedOn ? 'repeat.resume' : 'repeat.pause')}
              onPress={() => void form.run(() => change(pausedOn ? resumeRepeat : pauseRepeat))}
            />
            <Button grow look="secondary" label={t('repeat.end')} onPress={() => void form.run(end)} />
          </>
        )}
        <DeleteButton
          form={form}
          question={t('common.deleteQuestion', { name })}
          message={t('repeat.savedStay')}
          onDelete={() => deleteWithUndo('repeats', [id])}
        />
      </Line>
    </>
  );
}
