import { useState } from 'react';
import { formStart, type FormStart } from '#/db/money/formStart';
import { useRead } from '#/hooks/useRead';

/** Undefined while it loads. It keeps the first answer, so that a save or a delete never changes the form. */
export function useFormStart(id?: string): FormStart | undefined {
  const answer = useRead(formStart, id);
  const [first, setFirst] = useState(answer);
  if (answer && !first) setFirst(answer);
  return first;
}
