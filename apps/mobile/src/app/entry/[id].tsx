export { EntryScreen as default } from '@/components/entry/entry-screen';
