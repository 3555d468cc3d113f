import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { changeRecord } from '#/db/records';
import { attemptWrite } from '#/hooks/actions';
import { useRead } from '#/hooks/useRead';
import { useLanguageOptions } from '#/hooks/useLanguageOptions';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { TextField } from '#/kit/forms/Field';
import { SelectField } from '#/kit/forms/SelectField';
import { ActionBar } from '#/kit/layout/ActionBar';
import { Line, Stack } from '#/kit/layout/Layout';
import { EmptyState, Notice } from '#/kit/layout/Status';
import { ALL_TIME } from '#/lib/time/days';
import { KeyboardAwareScrollView } from '#/platform/keyboard';
import { useToday } from '#/platform/today';
import { openMessage, recordReminder, type Channel } from '#/services/shop/messages';
import { draftMessage, type MessageRequest } from '#/services/shop/messageText';
import { usePhoneCountry, useSettings } from '#/stores/settings';
import { size, space } from '#/theme';
import { CountryQuestion, needsCountry } from './CountryQuestion';
import { Recipient } from './Recipient';
import { mayDiscard, type MessageForm } from './useMessageForm';

interface Props {
  request: MessageRequest;
  form: MessageForm;
  /** The message has been handed to another app. */
  onOpened: () => void | Promise<void>;
  /** Stands above the customer. */
  children?: ReactNode;
}

/** A message to one customer, ready to edit and to hand to another app. Give it the customer's id as its key. */
export function Composer({ request, form, onOpened, children }: Props) {
  const { t } = useLocale();
  const languages = useLanguageOptions();
  const navigation = useNavigation();
  const settings = useSettings();
  const country = usePhoneCountry();
  const draft = useRead(draftMessage, settings, request, useToday());
  const [barHeight, setBarHeight] = useState(0);
  if (draft === undefined) return null;
  if (!draft) return <EmptyState text={t('error.recordGone')} />;

  const { customer } = draft;
  const { entryId } = request;
  if (!country && needsCountry(customer.phone)) return <CountryQuestion />;
  const text = form.values.text ?? draft.text;

  const send = (channel: Channel) => () =>
    void form.run(async () => {
      if (!(await openMessage(channel, customer, text))) return;
      if (!entryId) await recordReminder(customer.id);
      await onOpened();
    });

  async function changeLanguage(language: string) {
    if (await mayDiscard(form))
      await attemptWrite(changeRecord<'customers'>, 'customers', customer.id, { language });
  }

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={barHeight + size.target}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
        <Recipient customer={customer} />
        <TextField
          {...form.field('text')}
          value={text}
          onChange={(typed) => form.set({ text: typed === draft.text ? null : typed })}
          label={t('messages.message')}
          multiline
        />
        <SelectField<string>
          label={t('ledger.language')}
          options={languages}
          value={draft.language}
          onChange={changeLanguage}
        />
        <Line spread wrap>
          {entryId && (
            <Button
              look="link"
              icon="report"
              label={t('messages.receiptPdf')}
              onPress={() => navigation.navigate('ReceiptPreview', { entryId })}
            />
          )}
          <Button
            look="link"
            icon="report"
            label={t('ledger.statement')}
            onPress={() =>
              navigation.navigate('ReportPreview', {
                type: 'statement',
                period: ALL_TIME,
                customerId: customer.id,
              })
            }
          />
          {!settings.businessName && (
            <Button
              look="link"
              icon="shop"
              label={t('messages.addShopName')}
              onPress={() => navigation.navigate('BusinessForm')}
            />
          )}
        </Line>
      </KeyboardAwareScrollView>
      <ActionBar>
        <Stack gap="sm" onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}>
          {form.error && <Notice kind="error" text={form.error} />}
          <Line wrap>
            <Button grow look="secondary" label={t('reports.share')} onPress={send('share')} />
            <Button grow look="secondary" label={t('messages.sms')} onPress={send('sms')} />
            <Button grow label={t('messages.whatsApp')} onPress={send('whatsApp')} />
          </Line>
        </Stack>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
