import type { Owner } from '#/db/shop/lines/read';
import type { Area } from '#/navigation/area';
import { ReceiptPreviewScreen, ReportPreviewScreen } from '#/screens/reports/ReportPreviewScreen';
import { ReportsScreen } from '#/screens/reports/ReportsScreen';
import { CashReceiptScreen } from '#/screens/shop/messages/CashReceiptScreen';
import { CustomerMessageScreen } from '#/screens/shop/messages/CustomerMessageScreen';
import { ReminderRoundScreen } from '#/screens/shop/messages/ReminderRoundScreen';
import type { ReportRequest } from '#/services/reports/report';
import type { MessageRequest } from '#/services/shop/messageText';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Reports: undefined;
      ReportPreview: ReportRequest;
      ReceiptPreview: Owner;
      CashReceipt: { transactionId: string };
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
    CashReceipt: () => CashReceiptScreen,
    CustomerMessage: () => CustomerMessageScreen,
    ReminderRound: () => ReminderRoundScreen,
  },
};
