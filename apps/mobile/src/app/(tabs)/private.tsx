export { PrivateScreen as default } from '@/components/entries/private-screen';
