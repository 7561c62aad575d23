import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Settings from 'lucide-react-native/icons/settings';
import type { TabParamList } from './types';

export const TABS: { name: keyof TabParamList; icon: LucideIcon }[] = [
  { name: 'Home', icon: House },
  { name: 'Exams', icon: Award },
  { name: 'Practice', icon: PencilLine },
  { name: 'Results', icon: ChartColumn },
  { name: 'Settings', icon: Settings },
];
