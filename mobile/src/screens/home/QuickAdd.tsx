import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { useFootStyles } from '#/kit/layout/AddButton';
import { Stack } from '#/kit/layout/Layout';
import { isTextLarge } from '#/kit/text/largeText';

const WAYS = [
  { type: 'income', look: 'gain', text: 'common.income', label: 'home.addIncome' },
  { type: 'expense', look: 'loss', text: 'common.expense', label: 'home.addExpense' },
] as const;

/** On the narrowest phones, a longer word needs its arrow's room too. */
const NARROW = { width: 360, letters: 8 };

/** Money in and money out. With large text they are too tall for the foot, and belong in the content. */
export function QuickAdd() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { foot } = useFootStyles();
  const crowded =
    useWindowDimensions().width < NARROW.width && WAYS.some(({ text }) => t(text).length > NARROW.letters);
  const buttons = WAYS.map(({ type, look, text, label }) => (
    <Stack key={type} grow={!isTextLarge()}>
      <Button
        look={look}
        icon={crowded ? undefined : type}
        text={t(text)}
        label={t(label)}
        onPress={() => navigation.navigate('TransactionForm', { type })}
      />
    </Stack>
  ));
  return isTextLarge() ? buttons : <View style={foot}>{buttons}</View>;
}
