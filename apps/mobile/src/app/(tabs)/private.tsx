export { PrivateScreen as default } from '@/components/private/private-screen';
