import type { Project } from '@ledger/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { pageProjects, type ProjectWithLines } from '#/db/projects/projects';
import { usePages } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Touch } from '#/kit/controls/Touch';
import { Card } from '#/kit/layout/Card';
import { Stack } from '#/kit/layout/Layout';
import { List } from '#/kit/layout/List';
import { Screen } from '#/kit/layout/Screen';
import { EmptyState } from '#/kit/layout/Status';
import { Text } from '#/kit/text/Text';
import { ProjectLines } from './ProjectLines';
import { StatusSegments } from './StatusSegments';

function ProjectCard({ project: { id, name, client, lines } }: { project: ProjectWithLines }) {
  const { t, money } = useLocale();
  const navigation = useNavigation();
  const figures = lines.flatMap(({ income, expense, profit, currency }) => [
    t('common.income'),
    money(income, currency),
    t('common.expense'),
    money(expense, currency),
    t('project.profit'),
    money(profit, currency),
  ]);
  return (
    <Touch
      label={[name, client, ...figures].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ProjectDetail', { id })}
    >
      <Card>
        <Stack gap="none">
          <Text variant="heading">{name}</Text>
          {client && (
            <Text variant="caption" tone="inkSoft">
              {client}
            </Text>
          )}
        </Stack>
        <ProjectLines lines={lines} />
      </Card>
    </Touch>
  );
}

export function ProjectsScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [status, setStatus] = useState<Project['status']>('active');
  const { rows, filter: shown, loadMore } = usePages(pageProjects, status);
  function add() {
    // A new project is active, and under Closed would seem not to have been saved.
    setStatus('active');
    navigation.navigate('ProjectForm');
  }
  return (
    <Screen root list title={t('tab.projects')} add={{ label: t('project.add'), onPress: add }}>
      <List
        cards
        header={<StatusSegments value={status} onChange={setStatus} />}
        rows={rows}
        onEndReached={loadMore}
        keyOf={({ id }) => id}
        empty={<EmptyState text={t(shown === 'active' ? 'project.empty' : 'project.noneClosed')} />}
        renderRow={(project) => <ProjectCard project={project} />}
      />
    </Screen>
  );
}
