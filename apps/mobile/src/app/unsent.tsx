export { UnsentScreen as default } from '@/components/sync/unsent-screen';
