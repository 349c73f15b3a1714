export { InvitationLinkScreen as default } from '@features/friends/InvitationLinkScreen';
