export { LetterEditor as default } from '@/components/letters/letter-editor';
