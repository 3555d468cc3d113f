import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesCombined from 'lucide-react-native/icons/chart-no-axes-combined';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Contact from 'lucide-react-native/icons/contact';
import Copy from 'lucide-react-native/icons/copy';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Divide from 'lucide-react-native/icons/divide';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import FileText from 'lucide-react-native/icons/file-text';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Minus from 'lucide-react-native/icons/minus';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import Table from 'lucide-react-native/icons/table';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import { useLocale } from '#/i18n';
import { size as sizes, useColors, type ColorName } from '#/theme';
import { PICTURES } from './pictures';

const ICONS = {
  ...PICTURES,
  home: House,
  ledger: NotebookText,
  stock: Package,
  projects: BriefcaseBusiness,
  more: Ellipsis,
  add: Plus,
  remove: Minus,
  multiply: X,
  divide: Divide,
  close: X,
  check: Check,
  back: ArrowLeft,
  previous: ChevronLeft,
  next: ChevronRight,
  expand: ChevronDown,
  income: ArrowUp,
  expense: ArrowDown,
  wallet: Wallet,
  cash: Banknote,
  bank: Landmark,
  mobile: Smartphone,
  card: CreditCard,
  loan: HandCoins,
  transfer: ArrowLeftRight,
  count: Calculator,
  calendar: CalendarDays,
  search: Search,
  filter: SlidersHorizontal,
  sort: ArrowUpDown,
  select: ListChecks,
  edit: Pencil,
  delete: Trash2,
  duplicate: Copy,
  undo: Undo2,
  history: History,
  category: Tag,
  budget: ChartPie,
  repeat: Repeat,
  report: FileText,
  trends: ChartNoAxesCombined,
  table: Table,
  settings: Settings,
  account: Cloud,
  backup: CloudUpload,
  restore: CloudDownload,
  import: FileInput,
  export: FileOutput,
  share: Share2,
  save: Download,
  call: Phone,
  message: MessageSquareText,
  remind: Bell,
  contacts: Contact,
  customer: User,
  archive: Archive,
  lock: Lock,
  language: Languages,
  warning: TriangleAlert,
  signOut: LogOut,
  shop: Store,
};

export type IconName = keyof typeof ICONS;

/** These point along the line of writing. */
const MIRRORED: IconName[] = ['back', 'previous', 'next', 'undo', 'signOut'];
const mirror = { transform: [{ scaleX: -1 }] };

interface Props {
  name: IconName;
  tone?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({ name, tone = 'ink', size = sizes.icon }: Props) {
  const Glyph = ICONS[name];
  const mirrored = useLocale().direction === 'rtl' && MIRRORED.includes(name);
  return (
    <View aria-hidden style={mirrored && mirror}>
      <Glyph size={size} color={useColors()[tone]} strokeWidth={2} />
    </View>
  );
});
