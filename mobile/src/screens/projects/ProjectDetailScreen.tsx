import { useNavigation } from '@react-navigation/native';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { EmptyState, Notice } from '../../components/Status';
import { Text } from '../../components/Text';
import { TransactionRow } from '../../components/TransactionRow';
import { getProject, projectTransactionsPage } from '../../db/projects';
import { changeRecord } from '../../db/records';
import { attemptWrite } from '../../hooks/actions';
import type { ScreenProps } from '../../hooks/routes';
import { useCategories } from '../../hooks/useCategories';
import { useLeaveWhenGone } from '../../hooks/useLeaveWhenGone';
import { usePages, useRead } from '../../hooks/useRead';
import { useLocale } from '../../i18n';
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
