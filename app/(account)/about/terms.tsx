export { TermsScreen as default } from '@features/about/TermsScreen';
