import { useNavigation } from '@react-navigation/native';
import { TransactionRow } from '#/components/money/TransactionRow';
import { getProject, projectTransactionsPage } from '#/db/projects/projects';
import { changeRecord } from '#/db/records';
import { attemptWrite } from '#/hooks/actions';
import { useCategories } from '#/hooks/money/useCategories';
import type { ScreenProps } from '#/hooks/routes';
import { useLeaveWhenGone } from '#/hooks/useLeaveWhenGone';
import { usePages, useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Button, IconButton } from '#/kit/controls/Button';
import { Card } from '#/kit/layout/Card';
import { List } from '#/kit/layout/List';
import { Screen } from '#/kit/layout/Screen';
import { EmptyState, Notice } from '#/kit/layout/Status';
import { Text } from '#/kit/text/Text';
import { ProjectLines } from './ProjectLines';

export function ProjectDetailScreen({ route: { params } }: ScreenProps<'ProjectDetail'>) {
  const { t, day } = useLocale();
  const navigation = useNavigation();
  const project = useRead(getProject, params.id);
  const transactions = usePages(projectTransactionsPage, params.id);
  const categories = useCategories();
  useLeaveWhenGone(project);
  if (!project || !categories) return null;

  const { id, name, client, currency, lines } = project;
  const active = project.status === 'active';
  const add = () => navigation.navigate('TransactionForm', { projectId: id, currency });
  const toggle = () =>
    void attemptWrite(changeRecord<'projects'>, 'projects', id, { status: active ? 'closed' : 'active' });
  return (
    <Screen
      list
      title={name}
      actions={
        <IconButton
          icon="edit"
          label={t('project.edit')}
          onPress={() => navigation.navigate('ProjectForm', params)}
        />
      }
      add={active ? { label: t('transaction.add'), onPress: add } : undefined}
    >
      <List
        header={
          <>
            <Card>
              {client && <Text tone="inkSoft">{client}</Text>}
              <ProjectLines lines={lines} />
            </Card>
            {!active && <Notice kind="done" text={t('project.isClosed')} />}
            <Button
              look="secondary"
              label={t(active ? 'project.close' : 'project.reopen')}
              onPress={toggle}
            />
          </>
        }
        rows={transactions.rows}
        onEndReached={transactions.loadMore}
        keyOf={(row) => row.id}
        empty={active ? <EmptyState text={t('home.empty')} /> : undefined}
        renderRow={(row) => (
          <TransactionRow
            transaction={row}
            categoryName={categories.nameOf(row.categoryId)}
            day={day(row.date)}
          />
        )}
      />
    </Screen>
  );
}
