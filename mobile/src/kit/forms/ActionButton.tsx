import type { ComponentProps } from 'react';
import { Button } from '#/kit/controls/Button';
import type { FormActions } from './form';

interface Props extends Pick<ComponentProps<typeof Button>, 'look' | 'icon' | 'label'> {
  form: FormActions;
  action: () => Promise<unknown>;
}

/** One of the buttons beneath a saved record. Its action runs as a save does: once, with any failure shown. */
export function ActionButton({ form, action, look = 'secondary', ...button }: Props) {
  return <Button grow look={look} {...button} onPress={() => void form.run(action)} />;
}
