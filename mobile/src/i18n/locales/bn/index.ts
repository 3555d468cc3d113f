import common from './common.json';
import amount from './amount.json';
import ledger from './ledger.json';
import messages from './messages.json';
import history from './history.json';
import stock from './stock.json';
import projects from './projects.json';
import budgets from './budgets.json';
import reports from './reports.json';
import account from './account.json';
import transfer from './transfer.json';
import lock from './lock.json';

export default {
  ...common,
  ...amount,
  ...ledger,
  ...messages,
  ...history,
  ...stock,
  ...projects,
  ...budgets,
  ...reports,
  ...account,
  ...transfer,
  ...lock,
};
