export { InvitationScreen as default } from '@/components/circles/invitation-screen';
