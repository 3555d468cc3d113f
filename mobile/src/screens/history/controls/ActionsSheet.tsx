import { useNavigation } from '@react-navigation/native';
import { useLocale } from '#/i18n';
import { Stack } from '#/kit/layout/Layout';
import { Disc, Row } from '#/kit/layout/Row';
import { Sheet } from '#/kit/overlays/Sheet';
import type { IconName } from '#/kit/text/Icon';
import type { History } from '#/screens/history/useHistory';

interface Props {
  history: History;
  onSelect: () => void;
  onClose: () => void;
}

/** What can be done with the records that are listed. */
export function ActionsSheet({ history: { view, change, asked }, onSelect, onClose }: Props) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { scope } = asked;

  function select() {
    onSelect();
    if (view.mode !== 'day') change({ mode: 'month' });
  }
  const action = (icon: IconName, title: string, act: () => void) => (
    <Row
      title={title}
      leading={<Disc icon={icon} />}
      onPress={() => {
        onClose();
        act();
      }}
    />
  );

  return (
    <Sheet title={t('history.actions')} onClose={onClose}>
      <Stack gap="none">
        {action('export', t('history.export'), () => navigation.navigate('Export', asked))}
        {action('select', t('history.select'), select)}
        {action('trends', t('trends.title'), () => navigation.navigate('Trends', { scope }))}
      </Stack>
    </Sheet>
  );
}
