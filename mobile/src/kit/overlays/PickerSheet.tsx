import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '#/i18n';
import { SearchField } from '#/kit/forms/Field';
import { Stack } from '#/kit/layout/Layout';
import { List } from '#/kit/layout/List';
import { Row } from '#/kit/layout/Row';
import { EmptyState } from '#/kit/layout/Status';
import { fold } from '#/lib/text/fold';
import { space } from '#/theme';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  title: string;
  /** A search also looks in the caption, and in `keywords`, which are not shown. */
  options: (Option<Value> & { caption?: string; keywords?: string; leading?: ReactNode })[];
  /** The ticked values. */
  selected: Value[];
  onPick: (value: Value) => void;
  onClose: () => void;
  /** Several can be ticked, so a pick leaves the sheet open. */
  multiple?: boolean;
  footer?: ReactNode;
}

const SEARCH_FROM = 9;

export function PickerSheet<Value>({
  title,
  options,
  selected,
  onPick,
  onClose,
  multiple,
  footer,
}: Props<Value>) {
  const { t } = useLocale();
  const [search, setSearch] = useState('');
  const wanted = fold(search.trim());
  const shown = wanted
    ? options.filter(({ label, caption, keywords }) =>
        fold([label, caption, keywords].join('\n')).includes(wanted),
      )
    : options;
  return (
    <Sheet title={title} onClose={onClose} list>
      {options.length >= SEARCH_FROM && (
        <Stack style={styles.search}>
          <SearchField label={t('common.search')} value={search} onChange={setSearch} />
        </Stack>
      )}
      <List
        rows={shown}
        keyOf={({ value }) => String(value)}
        empty={<EmptyState text={t('common.noMatch')} />}
        renderRow={({ value, label, caption, leading }) => (
          <Row
            leading={leading}
            title={label}
            caption={caption}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={selected.includes(value)}
            end={selected.includes(value) ? 'check' : undefined}
            onPress={() => {
              if (!multiple) onClose();
              onPick(value);
            }}
          />
        )}
      />
      {footer && <Stack style={styles.footer}>{footer}</Stack>}
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg }, footer: { padding: space.lg } });
