export { SourcesScreen as default } from '@/features/tracking/sources-screen';
