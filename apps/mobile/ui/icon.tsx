import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

/** Each is imported by its own path, or the bundle would hold all of Lucide. */
const ICONS = {
  add: Plus,
  alert: CircleAlert,
  back: ChevronLeft,
  bell: Bell,
  check: Check,
  close: X,
  devices: Smartphone,
  edit: Pencil,
  filter: SlidersHorizontal,
  forward: ChevronRight,
  history: RotateCcwClock,
  invite: UserPlus,
  mail: Mail,
  offline: CloudOff,
  play: Play,
  regenerate: RefreshCw,
  scan: ScanLine,
  settings: Settings,
  tasks: ListChecks,
  undo: Undo2,
  wallet: Wallet,
};

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  colour: string;
  size?: number;
}

export function Icon({ name, colour, size = 22 }: Props): ReactNode {
  const Drawing = ICONS[name];
  return <Drawing color={colour} size={size} aria-hidden />;
}
