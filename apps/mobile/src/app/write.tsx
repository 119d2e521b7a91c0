export { WriteScreen as default } from '@/components/entries/editor/write-screen';
