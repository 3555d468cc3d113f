import type { Area } from '#/navigation/area';
import { ProjectDetailScreen } from '#/screens/projects/ProjectDetailScreen';
import { ProjectFormScreen } from '#/screens/projects/ProjectFormScreen';
import { ProjectsScreen } from '#/screens/projects/ProjectsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Projects: undefined;
      ProjectDetail: { id: string };
      ProjectForm: { id: string } | undefined;
    }
  }
}

export const projects: Area = {
  pages: { Projects: () => ProjectsScreen, ProjectDetail: () => ProjectDetailScreen },
  forms: { ProjectForm: () => ProjectFormScreen },
};
