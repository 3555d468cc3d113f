import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useLocale } from '#/i18n';
import type { Form } from '#/kit/forms/form';
import { confirmDiscard } from '#/kit/overlays/questions';
import type { Refusal } from '#/lib/refusal';
import { explainFailure } from '#/services/failures';

/** The state of a form screen, whose values are strings, numbers, booleans or null. Leaving it changed asks. */
export function useForm<Values extends object>(initial: Values): Form<Values> {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [{ values, clean }, setState] = useState({ values: initial, clean: initial });
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [saved, setSaved] = useState<string>();
  const phase = useRef<'open' | 'running' | 'closed'>('open');

  const changed = (Object.keys(values) as (keyof Values)[]).some((name) => values[name] !== clean[name]);
  usePreventRemove(changed, async ({ data }) => {
    if (phase.current === 'closed' || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  function set(changes: Partial<Values>) {
    setState((state) => ({ ...state, values: { ...state.values, ...changes } }));
    setSaved(undefined);
    setRefusal((shown) => (shown?.field && !(shown.field in changes) ? shown : null));
  }

  const message = refusal ? t(refusal.key, refusal.values) : undefined;
  return {
    values,
    set,
    field: (name) => ({
      value: values[name],
      onChange: (value) => set({ [name]: value } as unknown as Partial<Values>),
      error: refusal?.field === name ? message : undefined,
    }),
    error: refusal?.field && refusal.field in values ? undefined : message,
    async run(action) {
      if (phase.current !== 'open') return;
      phase.current = 'running';
      setRefusal(null);
      setSaved(undefined);
      try {
        await action();
      } catch (error) {
        setRefusal(explainFailure(error));
      }
      if (phase.current === 'running') phase.current = 'open';
    },
    reset(fresh, text) {
      setState({ values: fresh, clean: fresh });
      setSaved(text);
    },
    saved,
    close() {
      phase.current = 'closed';
      // The user may have left while the save was running; going back again would leave another screen.
      if (navigation.isFocused()) navigation.goBack();
    },
  };
}
