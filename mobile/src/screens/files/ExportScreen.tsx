import { JobProgress } from '#/components/JobProgress';
import { act } from '#/hooks/job';
import type { ScreenProps } from '#/hooks/routes';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Card } from '#/kit/layout/Card';
import { Line, Stack } from '#/kit/layout/Layout';
import { Disc, Row } from '#/kit/layout/Row';
import { Screen } from '#/kit/layout/Screen';
import { showToast } from '#/kit/overlays/Toast';
import { Text } from '#/kit/text/Text';
import { safeFileName } from '#/lib/files/fileName';
import type { HistoryFilter } from '#/lib/history/filter';
import { today } from '#/lib/time/clock';
import { saveFile, shareFile, type OutgoingFile } from '#/platform/files/files';
import { countExported, exportCsv, type ExportKind } from '#/services/files/csvExport';
import { readBook } from '#/stores/book';
import { jobStore, withProgress } from '#/stores/job';

const KINDS = {
  personal: { title: 'files.transactions', icon: 'wallet' },
  customers: { title: 'files.customers', icon: 'customer' },
  business: { title: 'export.entries', icon: 'ledger' },
  suppliers: { title: 'suppliers.entries', icon: 'shop' },
  cash: { title: 'cash.records', icon: 'cash' },
} as const;

function ExportCard({ kind, filter: asked }: { kind: ExportKind; filter?: HistoryFilter }) {
  const locale = useLocale();
  const { t } = locale;
  const filter = asked ?? {};
  const count = useRead(countExported, kind, filter);
  const disabled = jobStore((state) => state.busy) || !count;
  const title = t(KINDS[kind].title);

  async function makeFile(): Promise<OutgoingFile> {
    const content = await withProgress('export.working', (progress) =>
      readBook(exportCsv, kind, { locale, filter, progress }),
    );
    return { name: safeFileName(`${title} ${today()}`, 'csv'), mimeType: 'text/csv', content };
  }
  async function save() {
    if (await saveFile(await makeFile(), t('files.folderHint'))) showToast(t('export.saved'));
  }
  const share = async () => shareFile(await makeFile());

  if ((kind === 'suppliers' || kind === 'cash') && !count && !asked) return null;
  const look = { grow: true, look: 'secondary', disabled } as const;
  return (
    <Card>
      <Stack role="group" aria-label={title}>
        <Row
          leading={<Disc icon={KINDS[kind].icon} />}
          title={title}
          caption={count !== undefined && t('files.rows', { count })}
        />
        <Line wrap>
          <Button {...look} icon="save" label={t('backup.saveFile')} onPress={() => act(save)} />
          <Button {...look} icon="share" label={t('backup.shareFile')} onPress={() => act(share)} />
        </Line>
      </Stack>
    </Card>
  );
}

export function ExportScreen({ route: { params } }: ScreenProps<'Export'>) {
  const { t } = useLocale();
  return (
    <Screen title={t('export.title')} footer={<JobProgress />}>
      <Text tone="inkSoft">{t(params ? 'export.resultHint' : 'export.hint')}</Text>
      {params ? (
        <ExportCard kind={params.scope} filter={params.filter} />
      ) : (
        (Object.keys(KINDS) as ExportKind[]).map((kind) => <ExportCard key={kind} kind={kind} />)
      )}
    </Screen>
  );
}
