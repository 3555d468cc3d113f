import type { Scope, Transaction, TransactionType } from '@ledger/shared';
import { useState } from 'react';
import { suggestNotes } from '#/db/money/transactions';
import { useCategories } from '#/hooks/money/useCategories';
import type { FieldProps } from '#/kit/forms/form';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { TextField } from '#/kit/forms/Field';
import { Stack } from '#/kit/layout/Layout';
import { Row } from '#/kit/layout/Row';
import { steady } from '#/kit/steady';
import { Icon } from '#/kit/text/Icon';

interface Props extends FieldProps<string> {
  /** Whose earlier notes to suggest; null for none. */
  type: TransactionType | null;
  scope?: Scope;
  onSuggestion: (suggestion: Pick<Transaction, 'note' | 'categoryId'>) => void;
}

export const NoteField = steady(function NoteField({
  type,
  scope,
  onSuggestion,
  value,
  onChange,
  error,
}: Props) {
  const { t } = useLocale();
  const categories = useCategories();
  const [typing, setTyping] = useState(false);
  const suggesting = type !== null && typing && value !== '';
  const suggestions = useRead(suggestNotes, type ?? 'expense', suggesting ? value : '', scope);

  return (
    <Stack gap="none">
      <TextField
        label={t('common.note')}
        value={value}
        error={error}
        onChange={(text) => {
          setTyping(true);
          onChange(text);
        }}
      />
      {suggesting &&
        suggestions?.map((suggestion) => {
          const category = categories?.nameOf(suggestion.categoryId);
          return (
            <Row
              key={suggestion.note}
              leading={<Icon name="history" tone="inkSoft" />}
              title={suggestion.note}
              caption={category}
              label={[t('transaction.useNote', { note: suggestion.note }), category].join(', ')}
              onPress={() => {
                setTyping(false);
                onSuggestion(suggestion);
              }}
            />
          );
        })}
    </Stack>
  );
});
