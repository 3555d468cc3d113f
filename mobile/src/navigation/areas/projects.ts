import { ProjectsScreen } from '../../screens/projects/ProjectsScreen';
import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Projects: undefined;
    }
  }
}

export const projects: Area = { pages: { Projects: () => ProjectsScreen } };
