import type { Screen } from '.';
import type { App } from '../driver';
import { SAMPLE } from '../sampleBook';

async function openProject(app: App): Promise<void> {
  await app.go('projects');
  await app.row(SAMPLE.project).click();
  await app.button('project.close').waitFor();
}

export const screens: Screen[] = [
  { name: 'projects', open: (app) => app.go('projects').then(() => app.row(SAMPLE.project).waitFor()) },
  { name: 'project-detail', open: openProject },
  {
    name: 'project-edit',
    async open(app) {
      await openProject(app);
      await app.tap('project.edit');
      await app.field('project.client').waitFor();
    },
  },
];
