import { __iconNode as Archive } from 'lucide-react-native/icons/archive';
import { __iconNode as ArrowDown } from 'lucide-react-native/icons/arrow-down';
import { __iconNode as ArrowLeft } from 'lucide-react-native/icons/arrow-left';
import { __iconNode as ArrowLeftRight } from 'lucide-react-native/icons/arrow-left-right';
import { __iconNode as ArrowUp } from 'lucide-react-native/icons/arrow-up';
import { __iconNode as ArrowUpDown } from 'lucide-react-native/icons/arrow-up-down';
import { __iconNode as Banknote } from 'lucide-react-native/icons/banknote';
import { __iconNode as Bell } from 'lucide-react-native/icons/bell';
import { __iconNode as BriefcaseBusiness } from 'lucide-react-native/icons/briefcase-business';
import { __iconNode as Calculator } from 'lucide-react-native/icons/calculator';
import { __iconNode as CalendarDays } from 'lucide-react-native/icons/calendar-days';
import { __iconNode as ChartNoAxesCombined } from 'lucide-react-native/icons/chart-no-axes-combined';
import { __iconNode as ChartPie } from 'lucide-react-native/icons/chart-pie';
import { __iconNode as Check } from 'lucide-react-native/icons/check';
import { __iconNode as ChevronDown } from 'lucide-react-native/icons/chevron-down';
import { __iconNode as ChevronLeft } from 'lucide-react-native/icons/chevron-left';
import { __iconNode as ChevronRight } from 'lucide-react-native/icons/chevron-right';
import { __iconNode as Cloud } from 'lucide-react-native/icons/cloud';
import { __iconNode as CloudDownload } from 'lucide-react-native/icons/cloud-download';
import { __iconNode as CloudUpload } from 'lucide-react-native/icons/cloud-upload';
import { __iconNode as Contact } from 'lucide-react-native/icons/contact';
import { __iconNode as Copy } from 'lucide-react-native/icons/copy';
import { __iconNode as CreditCard } from 'lucide-react-native/icons/credit-card';
import { __iconNode as Divide } from 'lucide-react-native/icons/divide';
import { __iconNode as Download } from 'lucide-react-native/icons/download';
import { __iconNode as Ellipsis } from 'lucide-react-native/icons/ellipsis';
import { __iconNode as FileInput } from 'lucide-react-native/icons/file-input';
import { __iconNode as FileOutput } from 'lucide-react-native/icons/file-output';
import { __iconNode as FileText } from 'lucide-react-native/icons/file-text';
import { __iconNode as HandCoins } from 'lucide-react-native/icons/hand-coins';
import { __iconNode as History } from 'lucide-react-native/icons/rotate-ccw-clock';
import { __iconNode as House } from 'lucide-react-native/icons/house';
import { __iconNode as Landmark } from 'lucide-react-native/icons/landmark';
import { __iconNode as Languages } from 'lucide-react-native/icons/languages';
import { __iconNode as ListChecks } from 'lucide-react-native/icons/list-checks';
import { __iconNode as Lock } from 'lucide-react-native/icons/lock';
import { __iconNode as LogOut } from 'lucide-react-native/icons/log-out';
import { __iconNode as MessageSquareText } from 'lucide-react-native/icons/message-square-text';
import { __iconNode as Minus } from 'lucide-react-native/icons/minus';
import { __iconNode as NotebookText } from 'lucide-react-native/icons/notebook-text';
import { __iconNode as Package } from 'lucide-react-native/icons/package';
import { __iconNode as Pencil } from 'lucide-react-native/icons/pencil';
import { __iconNode as Phone } from 'lucide-react-native/icons/phone';
import { __iconNode as Plus } from 'lucide-react-native/icons/plus';
import { __iconNode as Repeat } from 'lucide-react-native/icons/repeat';
import { __iconNode as Search } from 'lucide-react-native/icons/search';
import { __iconNode as Settings } from 'lucide-react-native/icons/settings';
import { __iconNode as Share2 } from 'lucide-react-native/icons/share-2';
import { __iconNode as SlidersHorizontal } from 'lucide-react-native/icons/sliders-horizontal';
import { __iconNode as Smartphone } from 'lucide-react-native/icons/smartphone';
import { __iconNode as Store } from 'lucide-react-native/icons/store';
import { __iconNode as Table } from 'lucide-react-native/icons/table';
import { __iconNode as Tag } from 'lucide-react-native/icons/tag';
import { __iconNode as Trash2 } from 'lucide-react-native/icons/trash';
import { __iconNode as TriangleAlert } from 'lucide-react-native/icons/triangle-exclamation-point';
import { __iconNode as Undo2 } from 'lucide-react-native/icons/undo-2';
import { __iconNode as User } from 'lucide-react-native/icons/user';
import { __iconNode as Wallet } from 'lucide-react-native/icons/wallet';
import { __iconNode as X } from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useLocale } from '#/i18n';
import { size as sizes, useColors, type ColorName } from '#/theme';
import { outlineOf } from './outline';
import { PICTURES } from './pictures';

export const ICONS = {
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
const PEN = { fill: 'none', strokeWidth: 2, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const mirror = { transform: [{ scaleX: -1 }] };

interface Props {
  name: IconName;
  tone?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({ name, tone = 'ink', size = sizes.icon }: Props) {
  const mirrored = useLocale().direction === 'rtl' && MIRRORED.includes(name);
  return (
    <View aria-hidden style={mirrored && mirror}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={outlineOf(ICONS[name])} stroke={useColors()[tone]} {...PEN} />
      </Svg>
    </View>
  );
});
