export { WriteScreen as default } from '@/components/editor/write-screen';
