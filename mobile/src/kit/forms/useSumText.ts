import { useLocale } from '#/i18n';

const LEFT_TO_RIGHT_MARK = '\u200e';
const ARABIC_DIGIT = /[\u0660-\u0669]/;

/**
 * A number field's text. Arabic digits, or a right-to-left screen, would turn some of a sum's terms round as it is
 * typed. An unseen mark before each sign keeps them in order; it goes with its sign, and never reaches the form.
 */
export function useSumText(value: string, onChange: (value: string) => void) {
  const turns = useLocale().direction === 'rtl' || ARABIC_DIGIT.test(value);
  return {
    value: turns ? value.replace(/[-+*×x/÷−]/g, `${LEFT_TO_RIGHT_MARK}$&`) : value,
    onChangeText: (text: string) => onChange(text.replaceAll(LEFT_TO_RIGHT_MARK, '')),
  };
}
