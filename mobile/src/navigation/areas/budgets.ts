import type { Area } from '#/navigation/area';
import { BudgetFormScreen } from '#/screens/budgets/BudgetFormScreen';
import { BudgetsScreen } from '#/screens/budgets/BudgetsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Budgets: undefined;
      BudgetForm: { id: string } | undefined;
    }
  }
}

export const budgets: Area = {
  pages: { Budgets: () => BudgetsScreen },
  forms: { BudgetForm: () => BudgetFormScreen },
};
