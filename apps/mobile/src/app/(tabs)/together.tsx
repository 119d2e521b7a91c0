export { TogetherScreen as default } from '@/components/reveals/together-screen';
