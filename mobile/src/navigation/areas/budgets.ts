import type { Area } from '#/navigation/area';
import { BudgetFormScreen } from '#/screens/budgets/BudgetFormScreen';
import { BudgetScreen } from '#/screens/budgets/BudgetScreen';
import { BudgetsScreen } from '#/screens/budgets/BudgetsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Budgets: undefined;
      Budget: { id: string };
      BudgetForm: { id: string } | undefined;
    }
  }
}

export const budgets: Area = {
  pages: { Budgets: () => BudgetsScreen, Budget: () => BudgetScreen },
  forms: { BudgetForm: () => BudgetFormScreen },
};
