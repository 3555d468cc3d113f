import type { Settings } from '@ledger/shared';
import { changeSettings, useSettings } from '#/stores/settings';
import { attempt } from './actions';
import type { FieldProps } from '#/kit/forms/form';

/** Binds a field to a setting, which is stored as soon as it changes. */
export function useSetting<Name extends keyof Settings>(name: Name): FieldProps<Settings[Name]> {
  return {
    value: useSettings()[name],
    onChange: (value) => void attempt(() => changeSettings({ [name]: value })),
  };
}
