export { AskScreen as default } from '@/components/reveals/ask-screen';
