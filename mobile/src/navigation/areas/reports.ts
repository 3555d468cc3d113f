import type { Area } from '#/navigation/area';
import { ReceiptPreviewScreen, ReportPreviewScreen } from '#/screens/reports/ReportPreviewScreen';
import { ReportsScreen } from '#/screens/reports/ReportsScreen';
import { CustomerMessageScreen } from '#/screens/shop/messages/CustomerMessageScreen';
import { ReminderRoundScreen } from '#/screens/shop/messages/ReminderRoundScreen';
import type { ReportRequest } from '#/services/reports/report';
import type { MessageRequest } from '#/services/shop/messageText';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Reports: undefined;
      ReportPreview: ReportRequest;
      ReceiptPreview: { entryId: string };
      CustomerMessage: MessageRequest;
      ReminderRound: { customerIds: string[] };
    }
  }
}

export const reports: Area = {
  pages: { Reports: () => ReportsScreen },
  forms: {
    ReportPreview: () => ReportPreviewScreen,
    ReceiptPreview: () => ReceiptPreviewScreen,
    CustomerMessage: () => CustomerMessageScreen,
    ReminderRound: () => ReminderRoundScreen,
  },
};
