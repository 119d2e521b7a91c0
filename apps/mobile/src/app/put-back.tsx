export { PutBackScreen as default } from '@/components/healing/put-back-screen';
