import { useLocale, type Locale, type MessageKey } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { Card } from '#/kit/layout/Card';
import { Notice } from '#/kit/layout/Status';
import { Figure } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import type { Preview } from '#/services/files/import/preview';
import type { Check } from '#/services/files/import/statement';

const WARNINGS: MessageKey[] = ['import.rounded', 'import.shortened', 'import.loneTransfers'];

function noticeOf(locale: Locale, check: Check): Parameters<typeof Notice>[0] {
  const { t, money } = locale;
  if (check.result === 'wrongTotal')
    return { kind: 'error', text: t('import.wrongTotal', { line: check.line }) };
  const shown = (amount: number) => money(amount, check.currency);
  if (check.result === 'differs') {
    const { line, stated, computed } = check;
    return {
      kind: 'error',
      text: t('import.differs', { line, stated: shown(stated), computed: shown(computed) }),
    };
  }
  const text =
    check.result === 'agrees'
      ? t('import.agrees', { amount: shown(check.balance) })
      : check.result === 'follows'
        ? t('import.follows', { amount: shown(check.stated) })
        : t('import.leavesGap', { stated: shown(check.stated), book: shown(check.inBook) });
  return {
    kind: check.result === 'leavesGap' ? 'warning' : 'done',
    text: check.wallet ? joinFacts(locale, [check.wallet, text]) : text,
  };
}

/** How the rows stand up to the file's own figures, and what they add up to. */
export function Findings({ preview }: { preview: Preview }) {
  const locale = useLocale();
  const { t } = locale;
  const { checks = [], counts, totals, wallets = [] } = preview;
  const hasNoDues =
    preview.kind === 'customers' &&
    preview.drafts.length > 0 &&
    preview.drafts.every(({ balance }) => !balance);
  const counted = (Object.entries(counts) as [MessageKey, number][]).filter(([, number]) => number > 0);

  return (
    <>
      {checks.map((check, index) => (
        <Notice key={index} {...noticeOf(locale, check)} />
      ))}
      {hasNoDues && <Notice kind="warning" text={t('import.noDues')} />}
      {counted.map(
        ([key, number]) =>
          WARNINGS.includes(key) && <Notice key={key} kind="warning" text={t(key, { number })} />,
      )}
      {Object.entries(totals).map(([currency, figures]) => (
        <Card key={currency}>
          <Text variant="label">{currency}</Text>
          {Object.entries(figures).map(([name, value]) => (
            <Figure key={name} label={t(name as MessageKey)} value={value} currency={currency} />
          ))}
        </Card>
      ))}
      {wallets.length > 0 && (
        <Card>
          <Text variant="label">{t('import.walletChanges')}</Text>
          {wallets.map(({ name, currency, change }) => (
            <Figure key={name + currency} label={name} value={change} currency={currency} />
          ))}
        </Card>
      )}
      {counted.map(
        ([key, number]) =>
          !WARNINGS.includes(key) && (
            <Text key={key} tone="inkSoft">
              {t(key, { number })}
            </Text>
          ),
      )}
    </>
  );
}
