export { LegalScreen as default } from '@/features/documents/legal-screen';
