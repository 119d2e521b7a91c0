export { LettersScreen as default } from '@/components/letters/letters-screen';
