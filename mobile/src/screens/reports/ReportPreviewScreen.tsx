import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { attempt } from '#/hooks/actions';
import type { ScreenProps } from '#/hooks/routes';
import { useRecord } from '#/hooks/useRecord';
import { useLocale } from '#/i18n';
import { forParty } from '#/i18n/names/suppliers';
import { Button } from '#/kit/controls/Button';
import { ActionBar } from '#/kit/layout/ActionBar';
import { Line, Stack } from '#/kit/layout/Layout';
import { Screen } from '#/kit/layout/Screen';
import { EmptyState, ProgressBar } from '#/kit/layout/Status';
import { showToast } from '#/kit/overlays/Toast';
import { Text } from '#/kit/text/Text';
import { Refusal } from '#/lib/refusal';
import { PageViewer } from '#/platform/files/PageViewer';
import { prepareReceipt, prepareReport, PREVIEW_PAGES, type PreparedReport } from '#/services/reports';
import { REPORT_TITLES } from '#/services/reports/contents';
import { space } from '#/theme';
import { usePreparedReport } from './usePreparedReport';

export function ReportPreviewScreen({ route: { params } }: ScreenProps<'ReportPreview'>) {
  const { t } = forParty(useLocale(), useRecord('customers', params.customerId)?.party);
  return (
    <PdfScreen title={t(REPORT_TITLES[params.type])} report={usePreparedReport(prepareReport, params)} />
  );
}

export function ReceiptPreviewScreen({ route: { params } }: ScreenProps<'ReceiptPreview'>) {
  return (
    <PdfScreen title={useLocale().t('messages.receipt')} report={usePreparedReport(prepareReceipt, params)} />
  );
}

function PdfScreen({ title, report }: { title: string; report: ReturnType<typeof usePreparedReport> }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Screen list title={title}>
      {typeof report === 'number' ? (
        <Stack style={styles.waiting}>
          <Text tone="inkSoft" align="center">
            {t('reports.preparing')}
          </Text>
          <ProgressBar label={t('reports.preparing')} share={report} tone="actionFill" />
        </Stack>
      ) : report instanceof Refusal ? (
        <EmptyState
          text={t(report.key, report.values)}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      ) : (
        <Preview report={report} />
      )}
    </Screen>
  );
}

function Preview({ report }: { report: PreparedReport }) {
  const { t } = useLocale();
  const [busy, setBusy] = useState<'share' | 'save' | null>(null);
  const running = useRef(false);

  const output = (how: 'share' | 'save') => async () => {
    if (running.current) return;
    running.current = true;
    setBusy(how);
    await attempt(async () => {
      if (await (await report.pdf())[how](t('files.folderHint'))) showToast(t('reports.saved'));
    });
    running.current = false;
    setBusy(null);
  };

  return (
    <>
      <PageViewer html={report.preview} label={t('reports.preview')} width={report.previewWidth} />
      <ActionBar>
        {report.pages > PREVIEW_PAGES && (
          <Text variant="caption" tone="inkSoft" aria-live="polite">
            {busy
              ? t('reports.preparing')
              : t('reports.previewCut', { shown: PREVIEW_PAGES, pages: report.pages })}
          </Text>
        )}
        <Line wrap>
          <Button
            grow
            look="secondary"
            icon="save"
            label={t('common.save')}
            busy={busy === 'save'}
            onPress={output('save')}
          />
          <Button
            grow
            icon="share"
            label={t('reports.share')}
            busy={busy === 'share'}
            onPress={output('share')}
          />
        </Line>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({ waiting: { padding: space.xxl } });
