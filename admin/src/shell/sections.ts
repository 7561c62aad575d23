import {
  Activity,
  Award,
  CalendarDays,
  ChartColumn,
  FileText,
  LayoutDashboard,
  Megaphone,
  ScanFace,
  ScrollText,
  ShieldUser,
  Trash2,
  Users,
  type LucideIcon,
} from 'lucide-react';
import type { Schemas } from '../api/types';

type StaffRole = Schemas['StaffRole'];

/** A side bar entry. Its roles also guard every page under its path. */
export interface Section {
  path: string;
  label: string;
  icon: LucideIcon;
  roles: StaffRole[];
}

export const SECTIONS: Section[] = [
  {
    path: '/overview',
    label: 'Overview',
    icon: LayoutDashboard,
    roles: ['administrator'],
  },
  { path: '/exams', label: 'Exams', icon: Award, roles: ['administrator'] },
  {
    path: '/papers',
    label: 'Papers',
    icon: FileText,
    roles: ['administrator', 'author'],
  },
  {
    path: '/sessions',
    label: 'Sessions',
    icon: CalendarDays,
    roles: ['administrator'],
  },
  {
    path: '/monitor',
    label: 'Live monitor',
    icon: Activity,
    roles: ['administrator'],
  },
  {
    path: '/proctoring',
    label: 'Proctoring',
    icon: ScanFace,
    roles: ['administrator', 'reviewer'],
  },
  {
    path: '/results',
    label: 'Results',
    icon: ChartColumn,
    roles: ['administrator'],
  },
  {
    path: '/notices',
    label: 'Notices',
    icon: Megaphone,
    roles: ['administrator'],
  },
  {
    path: '/students',
    label: 'Students',
    icon: Users,
    roles: ['administrator'],
  },
  {
    path: '/deletion-requests',
    label: 'Deletion requests',
    icon: Trash2,
    roles: ['administrator'],
  },
  {
    path: '/staff',
    label: 'Staff',
    icon: ShieldUser,
    roles: ['administrator'],
  },
  {
    path: '/audit-log',
    label: 'Audit log',
    icon: ScrollText,
    roles: ['administrator'],
  },
];

export const START_PATHS: Record<StaffRole, string> = {
  administrator: '/overview',
  author: '/papers',
  reviewer: '/proctoring',
};
