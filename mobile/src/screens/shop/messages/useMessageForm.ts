import { useForm } from '#/hooks/useForm';
import type { Form } from '#/kit/forms/form';
import { confirmDiscard } from '#/kit/overlays/questions';

/** `text` is null until the user edits it. Until then the message follows the book, so its figures stay true. */
export type MessageForm = Form<{ text: string | null }>;

export const UNEDITED = { text: null };

export const useMessageForm = (): MessageForm => useForm<MessageForm['values']>(UNEDITED);

/** Asks before edited text is dropped, and drops it when the user agrees. */
export async function mayDiscard(form: MessageForm): Promise<boolean> {
  if (form.values.text !== null && !(await confirmDiscard())) return false;
  form.set(UNEDITED);
  return true;
}
