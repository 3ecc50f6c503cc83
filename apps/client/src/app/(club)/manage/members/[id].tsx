export { MemberScreen as default } from '@/shell/member-screen';
