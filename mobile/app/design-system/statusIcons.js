import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Navigation from 'lucide-react-native/icons/navigation';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Truck from 'lucide-react-native/icons/truck';
import Undo from 'lucide-react-native/icons/undo-2';

/** A status has one icon everywhere, so that colour never speaks alone. */
export const STATUS_ICONS = {
  pending_review: Hourglass,
  approved: CircleCheck,
  rejected: CircleX,
  open: CircleDot,
  taken: Lock,
  withdrawn: Undo,
  assigned: ClipboardCheck,
  en_route_pickup: Navigation,
  loading: PackageOpen,
  in_transit: Truck,
  delivered: PackageCheck,
  cancelled: Ban,
};
