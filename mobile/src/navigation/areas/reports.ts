import { CustomerMessageScreen } from '../../screens/messages/CustomerMessageScreen';
import { ReminderRoundScreen } from '../../screens/messages/ReminderRoundScreen';
import { ReportPreviewScreen } from '../../screens/reports/ReportPreviewScreen';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import type { MessageRequest } from '../../services/messageText';
import type { ReportRequest } from '../../services/reports/report';
import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Reports: undefined;
      ReportPreview: ReportRequest;
      CustomerMessage: MessageRequest;
      ReminderRound: { customerIds: string[] };
    }
  }
}

export const reports: Area = {
  pages: { Reports: () => ReportsScreen },
  forms: {
    ReportPreview: () => ReportPreviewScreen,
    CustomerMessage: () => CustomerMessageScreen,
    ReminderRound: () => ReminderRoundScreen,
  },
};
