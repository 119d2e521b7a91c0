export { EntryScreen as default } from '@/components/entries/entry-screen';
