import { type Audience, belongsTo, type Standing } from '@club/domain/members/roles';
import type { LucideIcon } from 'lucide-react-native';
import BriefcaseIcon from 'lucide-react-native/icons/briefcase';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import CalendarOffIcon from 'lucide-react-native/icons/calendar-off';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import ClipboardCheckIcon from 'lucide-react-native/icons/clipboard-check';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import FlagIcon from 'lucide-react-native/icons/flag';
import HistoryIcon from 'lucide-react-native/icons/history';
import HouseIcon from 'lucide-react-native/icons/house';
import InboxIcon from 'lucide-react-native/icons/inbox';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MedalIcon from 'lucide-react-native/icons/medal';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import PlayIcon from 'lucide-react-native/icons/play';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import ScanLineIcon from 'lucide-react-native/icons/scan-line';
import SendIcon from 'lucide-react-native/icons/send';
import SettingsIcon from 'lucide-react-native/icons/settings';
import SnowflakeIcon from 'lucide-react-native/icons/snowflake';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import UploadIcon from 'lucide-react-native/icons/upload';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import UsersIcon from 'lucide-react-native/icons/users';

export interface Destination {
  href: string;
  title: string;
  icon: LucideIcon;
  audience: Audience;
  detail?: string;
  /** Seldom opened once the club is running. */
  setUp?: true;
}

const everyone = { audience: 'signed-in' } as const;
const HOME = { href: '/', title: 'Home', icon: HouseIcon, ...everyone };
const BOOK = { href: '/book', title: 'Book', icon: CalendarPlusIcon, ...everyone };
const PROGRESS = { href: '/progress', title: 'Progress', icon: ChartLineIcon, ...everyone };
const ACCOUNT = { href: '/account', title: 'Account', icon: UserRoundIcon, ...everyone };
const TRAINER = { href: '/trainer', title: 'Trainer', icon: DumbbellIcon, ...everyone };
const CLIENTS: Destination = { href: '/clients', title: 'Clients', icon: UsersIcon, audience: 'trainer' };
const TEACHING: Destination = { href: '/teaching', title: 'Teaching', icon: ClipboardCheckIcon, audience: 'trainer' };

export const TABS: Destination[] = [
  HOME,
  BOOK,
  PROGRESS,
  TRAINER,
  CLIENTS,
  { href: '/manage', title: 'Manage', icon: BriefcaseIcon, audience: 'staff' },
  ACCOUNT,
];

export const MANAGE: Destination[] = [
  {
    href: '/desk',
    title: 'Front desk',
    detail: 'Scan cards and check members in',
    icon: ScanLineIcon,
    audience: 'staff',
  },
  {
    href: '/manage/members',
    title: 'Members',
    detail: 'Find, add, edit and activate',
    icon: UsersIcon,
    audience: 'staff',
  },
  {
    href: '/manage/timetable',
    title: 'Timetable',
    detail: 'The week’s classes and rosters',
    icon: CalendarDaysIcon,
    audience: 'staff',
  },
  {
    href: '/manage/court-sheet',
    title: 'Court sheet',
    detail: 'Who is on which court',
    icon: LayoutGridIcon,
    audience: 'staff',
  },
  {
    href: '/manage/programs',
    title: 'Programs',
    detail: 'Lessons, training, events and leagues',
    icon: TrophyIcon,
    audience: 'staff',
  },
  {
    href: '/manage/payments',
    title: 'Failed payments',
    detail: 'And refunds to hand over',
    icon: ReceiptIcon,
    audience: 'staff',
  },
  {
    href: '/manage/requests',
    title: 'Requests',
    detail: 'Freezes and cancellations to confirm',
    icon: SnowflakeIcon,
    audience: 'staff',
  },
  {
    href: '/manage/reports',
    title: 'Reports',
    detail: 'Visits, classes, courts and money',
    icon: ChartColumnIcon,
    audience: 'manager',
  },
  {
    href: '/manage/dues',
    setUp: true,
    title: 'Plans and dues',
    detail: 'Prices and the daily run',
    icon: CreditCardIcon,
    audience: 'manager',
  },
  {
    href: '/manage/closures',
    title: 'Closures',
    detail: 'Rain, works and holidays',
    icon: CalendarOffIcon,
    audience: 'manager',
  },
  {
    href: '/manage/announcements',
    title: 'Announcements',
    detail: 'News for members',
    icon: MegaphoneIcon,
    audience: 'manager',
  },
  {
    href: '/manage/challenges',
    title: 'Challenges and prizes',
    detail: 'Monthly targets, prizes and winners',
    icon: MedalIcon,
    audience: 'manager',
  },
  {
    href: '/manage/videos',
    setUp: true,
    title: 'Video library',
    detail: 'Upload, link, edit and remove',
    icon: PlayIcon,
    audience: 'manager',
  },
  {
    href: '/manage/reported',
    title: 'Reported messages',
    detail: 'From chats with trainers',
    icon: FlagIcon,
    audience: 'manager',
  },
  {
    href: '/manage/courts',
    setUp: true,
    title: 'Courts',
    detail: 'Sports, hours and shared floors',
    icon: MapPinIcon,
    audience: 'manager',
  },
  {
    href: '/manage/import',
    setUp: true,
    title: 'Import members',
    detail: 'From a CSV or Excel file',
    icon: UploadIcon,
    audience: 'manager',
  },
  {
    href: '/manage/messaging',
    setUp: true,
    title: 'Messaging',
    detail: 'Channels, tests and failures',
    icon: SendIcon,
    audience: 'manager',
  },
  {
    href: '/manage/documents',
    setUp: true,
    title: 'Waiver and policies',
    detail: 'What members sign and agree to',
    icon: FileTextIcon,
    audience: 'manager',
  },
  {
    href: '/manage/audit',
    setUp: true,
    title: 'Audit log',
    detail: 'Who changed what',
    icon: HistoryIcon,
    audience: 'manager',
  },
  {
    href: '/manage/settings',
    setUp: true,
    title: 'Settings',
    detail: 'Name, time zone and booking rules',
    icon: SettingsIcon,
    audience: 'manager',
  },
];

export const SIDEBAR: { title: string; destinations: Destination[] }[] = [
  {
    title: 'My club',
    destinations: [
      HOME,
      { href: '/card', title: 'Card', icon: QrCodeIcon, ...everyone },
      BOOK,
      { href: '/bookings', title: 'My bookings', icon: CalendarCheckIcon, ...everyone },
      PROGRESS,
      { href: '/challenges', title: 'Challenges', icon: MedalIcon, ...everyone },
      TRAINER,
      { href: '/videos', title: 'Videos', icon: PlayIcon, ...everyone },
      { href: '/inbox', title: 'Inbox', icon: InboxIcon, ...everyone },
      ACCOUNT,
    ],
  },
  { title: 'Work', destinations: [CLIENTS, TEACHING, ...MANAGE.filter(({ setUp }) => !setUp)] },
  { title: 'Set-up', destinations: MANAGE.filter(({ setUp }) => setUp) },
];

/** Screens that open from a destination whose address is not the start of theirs. */
const OPENS_FROM: Record<string, string> = {
  classes: '/book',
  'find-court': '/book',
  partners: '/book',
  draw: '/book',
  leagues: '/book',
  matches: '/book',
  challenges: '/progress',
  chat: '/trainer',
  desk: '/manage',
  programs: '/book',
  packs: '/account',
  transactions: '/account',
  reservations: '/bookings',
  announcements: '/account',
  rosters: '/manage/timetable',
};

export function isWithin(path: string, href: string): boolean {
  const within = (candidate: string): boolean => candidate === href || candidate.startsWith(`${href}/`);
  return within(path) || within(OPENS_FROM[path.split('/')[1] ?? ''] ?? path);
}

export function mayOpen(path: string, standing: Standing): boolean {
  if (path.startsWith('/rosters/')) return belongsTo('team', standing);
  return [...TABS, TEACHING, ...MANAGE].every(
    ({ href, audience }) => !isWithin(path, href) || belongsTo(audience, standing),
  );
}
